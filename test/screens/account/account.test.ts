import { screen } from "@testing-library/react-native";
import { DRIVER } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { type ApiStubs, createErrorReply, NETWORK_ERROR } from "@/test/support/fake-api";
import { renderApp, settle } from "@/test/support/render-app";
import { colorsByScheme } from "@/theme.config";

function openAccount(api: ApiStubs = {}) {
  return renderApp({ user: DRIVER, api, open: { name: "Account" } });
}

describe("personal details", () => {
  async function changePhone(reply: object) {
    await openAccount({ "POST /auth/code": null, "PUT /me/phone": reply });
    await press("Personal details");
    await press(/^Mobile number/);
    await pasteText("Mobile number", "21987650000");
    await press("Text me a code");
    await pasteText("6-digit code", "012345");
  }

  it("shows a changed name in Account", async () => {
    await openAccount({ "PUT /me/profile": { ...DRIVER, name: "Marina Lopes" } });
    await press("Personal details");
    await pasteText("Full name", "Marina Lopes");

    await press("Save");

    expect(await screen.findByText("Marina Lopes")).toBeOnTheScreen();
  });

  it("can discard an edit that was left unsaved", async () => {
    await openAccount();
    await press("Personal details");
    await pasteText("Full name", "Marina Lopes");
    await press("Back");
    await press("Personal details");

    await press("Discard changes");

    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Marina Duarte");
  });

  it("changes the number after a code sent to the new one", async () => {
    await changePhone({ ...DRIVER, phone: "+5521987650000" });

    expect(
      await screen.findByRole("button", { name: "Mobile number, (21) 98765-0000" }),
    ).toBeOnTheScreen();
  });

  it("explains that the new number is in use", async () => {
    await changePhone(createErrorReply("phone_in_use"));

    expect(await screen.findByText("This number belongs to another account.")).toBeOnTheScreen();
  });
});

describe("language", () => {
  async function choosePortuguese() {
    const app = await openAccount();
    await press(/^Language/);
    await press("Português", "radio");
    await settle();
    return app;
  }

  it("overrides the device's language, also after a restart", async () => {
    const app = await choosePortuguese();

    await app.restart();

    expect(screen.getByRole("tab", { name: "Conta" })).toBeOnTheScreen();
  });

  it("is sent to the server for SMS and push", async () => {
    const { api } = await choosePortuguese();

    expect(api.listCalls("PUT /me/locale")).toMatchObject([{ body: { locale: "pt-BR" } }]);
  });
});

it.each([
  ["Dark", colorsByScheme.dark.onSurface],
  ["Light", colorsByScheme.light.onSurface],
])("applies the %s appearance", async (label, expectedColor) => {
  await openAccount();
  await press(/^Appearance/);

  await press(label, "radio");

  expect(await screen.findByText("Marina Duarte")).toHaveStyle({ color: expectedColor });
});

it.each([
  ["Help", "Can the price change?"],
  ["Terms of use", "What Pisca is"],
  ["Privacy", /we keep a keyed hash of its phone number/],
  ["Data credits", /OpenStreetMap contributors/],
])("opens %s", async (label, expectedText) => {
  await openAccount();

  await press(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe("data export", () => {
  async function exportData(reply: object | symbol) {
    const app = await openAccount({ "GET /me/export": reply });
    await press("Download my data");
    await press("Save or share");
    await settle();
    return app;
  }

  it("shares the server's answer as one JSON file", async () => {
    const { device } = await exportData({ user: DRIVER });

    expect(device.sharedFiles.map((file) => JSON.parse(file.content))).toEqual([{ user: DRIVER }]);
  });

  it("shows why it failed", async () => {
    await exportData(NETWORK_ERROR);

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });
});
