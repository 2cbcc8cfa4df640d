import { screen } from "@testing-library/react-native";
import { DRIVER, NEW_USER } from "@/test/fixtures/users";
import { pasteText, press, typeText } from "@/test/support/actions";
import { type ApiStubs, createErrorReply, NO_RESPONSE } from "@/test/support/fake-api";
import { advanceTime, pressAndroidBack, renderApp, settle } from "@/test/support/render-app";

async function requestCode(api: ApiStubs = {}, phone = "11998765432") {
  const app = await renderApp({ api: { "POST /auth/code": null, ...api } });
  await pasteText("Mobile number", phone);
  await press("Text me a code");
  await settle();
  return app;
}

describe("phone step", () => {
  it("sends the number in E.164 with the app's language", async () => {
    const { api } = await requestCode({}, "011 99876-5432");

    expect(api.listCalls("POST /auth/code")).toMatchObject([
      { body: { phone: "+5511998765432", locale: "en" } },
    ]);
  });

  it("masks the number as it is typed", async () => {
    await renderApp();

    await typeText("Mobile number", "11998765432");

    expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("(11) 99876-5432");
  });

  it("uses the phone keypad with autofill", async () => {
    await renderApp();

    expect(screen.getByLabelText("Mobile number").props).toMatchObject({
      inputMode: "tel",
      autoComplete: "tel",
    });
  });

  it("names the cause when the number is a landline", async () => {
    await requestCode({}, "(11) 3333-4444");

    expect(screen.getByText("This is a landline. Use a mobile number.")).toBeOnTheScreen();
  });

  it("shows a field error from the server beside the field", async () => {
    await requestCode({
      "POST /auth/code": createErrorReply("invalid_input", { phone: "invalid_phone" }),
    });

    expect(
      screen.getByText("Enter the area code and the 9-digit mobile number."),
    ).toBeOnTheScreen();
  });

  it("says that the phone is offline after the 10 s timeout", async () => {
    await requestCode({ "POST /auth/code": NO_RESPONSE });

    await advanceTime(10_000);

    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  });

  it("disables the button while the call is under way", async () => {
    await requestCode({ "POST /auth/code": NO_RESPONSE });

    expect(screen.getByRole("button", { name: "Text me a code" })).toBeDisabled();
  });

  it("keeps a half-typed number across a restart", async () => {
    const app = await renderApp();
    await typeText("Mobile number", "11998");

    await app.restart();

    expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("(11) 998");
  });

  it("falls back to Portuguese for an unsupported device language", async () => {
    await renderApp({ device: { languageCodes: ["es"] } });

    expect(screen.getByText("Receber código por SMS")).toBeOnTheScreen();
  });
});

describe("code step", () => {
  it("signs in as soon as a pasted code is complete", async () => {
    await requestCode({
      "POST /auth/verify": { token: "token", user: NEW_USER },
      "GET /me": NEW_USER,
    });

    await pasteText("6-digit code", "012 345");

    expect(await screen.findByText("How will you use Pisca?")).toBeOnTheScreen();
  });

  it("keeps the token out of ordinary storage", async () => {
    const { device } = await requestCode({
      "POST /auth/verify": { token: "secret-token", user: DRIVER },
      "GET /me": DRIVER,
    });

    await pasteText("6-digit code", "012345");
    await advanceTime(5000);

    expect([...device.secureStorage.values()].join()).toContain("secret-token");
    expect([...device.storage.values()].join()).not.toContain("secret-token");
  });

  it("offers the SMS code for autofill", async () => {
    await requestCode();

    expect(screen.getByLabelText("6-digit code").props).toMatchObject({
      inputMode: "numeric",
      autoComplete: "one-time-code",
    });
  });

  it("explains a wrong code", async () => {
    await requestCode({ "POST /auth/verify": createErrorReply("code_incorrect") });

    await typeText("6-digit code", "111111");

    expect(await screen.findByText("Wrong code. Check the text message.")).toBeOnTheScreen();
  });

  it.each([
    [28_000, 0],
    [31_000, 1],
  ])("after %i ms shows %i resend buttons", async (elapsedMs, expectedCount) => {
    await requestCode();

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole("button", { name: "Resend code" })).toHaveLength(expectedCount);
  });

  it("opens when the previous code was sent seconds ago", async () => {
    await requestCode({ "POST /auth/code": createErrorReply("code_resend_too_soon") });

    expect(screen.getByText("Enter the code")).toBeOnTheScreen();
  });

  it("is still open after a restart", async () => {
    const app = await requestCode();

    await app.restart();

    expect(screen.getByText("Enter the code")).toBeOnTheScreen();
  });

  it("returns to the typed number on Android Back", async () => {
    await requestCode();

    await pressAndroidBack();

    expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("(11) 99876-5432");
  });
});
