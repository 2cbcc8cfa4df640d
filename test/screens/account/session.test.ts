import { screen } from "@testing-library/react-native";
import { DRIVER } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { createErrorReply, NETWORK_ERROR } from "@/test/support/fake-api";
import { advanceTime, changeAppState, renderApp } from "@/test/support/render-app";
import { signIn } from "@/test/support/sign-in";

type App = Awaited<ReturnType<typeof renderApp>>;

async function renderAppWithDraft() {
  const app = await renderApp({
    user: DRIVER,
    api: { "DELETE /auth/session": null, "DELETE /me": null },
    open: { name: "Account" },
  });
  await press("Personal details");
  await pasteText("Full name", "Unsaved name");
  await press("Back");
  return app;
}

async function signOut() {
  await press("Sign out");
  await press("Yes, sign out");
  await advanceTime(5000);
}

async function deleteAccount() {
  await press("Delete account");
  await press("Delete my account");
  await press("Yes, delete");
  await advanceTime(5000);
}

describe.each([
  ["sign-out", signOut, "DELETE /auth/session"],
  ["deletion", deleteAccount, "DELETE /me"],
])("%s", (_, endSession, route) => {
  it("returns to sign-in", async () => {
    await renderAppWithDraft();

    await endSession();

    expect(screen.getByText("Text me a code")).toBeOnTheScreen();
  });

  it("erases the token, cache and drafts", async () => {
    const { device } = await renderAppWithDraft();

    await endSession();

    expect(JSON.stringify([...device.storage, ...device.secureStorage])).not.toContain(DRIVER.id);
  });

  it("erases the drafts when the socket reports the revocation first", async () => {
    const { api, device, realtime } = await renderAppWithDraft();
    api.stub({ [route]: () => realtime.emit("unauthenticated") });

    await endSession();

    expect(JSON.stringify([...device.storage])).not.toContain("Unsaved name");
  });

  it("closes the socket", async () => {
    const { realtime } = await renderAppWithDraft();

    await endSession();

    expect(realtime.isConnected()).toBe(false);
  });
});

describe("deletion after a lost response", () => {
  it("erases the token, cache and drafts", async () => {
    const { api, device } = await renderAppWithDraft();
    api.stub({ "DELETE /me": createErrorReply("unauthenticated") });

    await deleteAccount();

    expect(JSON.stringify([...device.storage, ...device.secureStorage])).not.toContain(DRIVER.id);
  });
});

describe("sign-out with no signal", () => {
  it("unregisters the device from push", async () => {
    const app = await renderAppWithDraft();
    await app.setOnline(false);

    await signOut();

    expect(app.device.isRegisteredForPush).toBe(false);
  });
});

describe("an expired session", () => {
  it("returns to sign-in with an explanation", async () => {
    await renderApp({ user: DRIVER, api: { "GET /me": createErrorReply("unauthenticated") } });

    expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  });

  it.each([
    ["keeps a draft for the same user", DRIVER, "Unsaved name"],
    [
      "hides a draft from another user",
      { ...DRIVER, id: "other-id", name: "Paulo Reis" },
      "Paulo Reis",
    ],
  ])("%s", async (_, nextUser, expectedName) => {
    const app = await renderAppWithDraft();
    await app.emit("unauthenticated");

    await signIn(app.api, nextUser);
    await press("Account", "tab");
    await press("Personal details");

    expect(screen.getByLabelText("Full name")).toHaveDisplayValue(expectedName);
  });
});

describe("connection", () => {
  it("stays signed in on a start with no signal", async () => {
    await renderApp({ user: DRIVER, device: { isOnline: false }, open: { name: "Account" } });

    expect(screen.getByText("Marina Duarte")).toBeOnTheScreen();
  });

  it("shows the offline banner when the signal is lost", async () => {
    const app = await renderApp({ user: DRIVER, open: { name: "Account" } });

    await app.setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it.each([
    ["the socket reconnects", (app: App) => app.emit("connected")],
    [
      "the app returns to the foreground",
      () => changeAppState("background").then(() => changeAppState("active")),
    ],
  ])("refetches when %s", async (_, triggerRefetch) => {
    const app = await renderApp({ user: DRIVER, open: { name: "Account" } });
    app.api.stub({ "GET /me": { ...DRIVER, name: "Marina Lopes" } });

    await triggerRefetch(app);

    expect(await screen.findByText("Marina Lopes")).toBeOnTheScreen();
  });

  it("never writes the token of a failed call to the stored cache", async () => {
    const app = await renderApp({ user: DRIVER });
    app.api.stub({ "GET /me/active-request": NETWORK_ERROR });

    await app.emit("connected");
    await advanceTime(5000);

    expect(JSON.stringify([...app.device.storage])).not.toContain("Bearer");
  });
});
