import { screen } from "@testing-library/react-native";
import { createProfessionalProfile, createProfileStubs } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import { type ApiStubs, createErrorReply } from "@/test/support/fake-api";
import { renderApp, settle } from "@/test/support/render-app";

const SAVE_ROUTE = "PUT /me/professional/settings";

function openSettings(name: "PaymentMethods" | "InstantQuotes", api: ApiStubs = {}) {
  return renderApp({
    user: PROFESSIONAL,
    open: { name },
    api: { [SAVE_ROUTE]: createProfessionalProfile(), ...api },
  });
}

async function saveSettings() {
  await press("Save");
  await settle();
}

describe("payment methods", () => {
  it("has no switch for cash", async () => {
    await openSettings("PaymentMethods");

    expect(screen.getByRole("switch")).toHaveAccessibleName("Card");
  });

  it("saves card acceptance and the Pix key", async () => {
    const { api } = await openSettings("PaymentMethods");

    await press("Card", "switch");
    await pasteText("Pix key", " pix@mooca.example ");
    await saveSettings();

    expect(api.listCalls(SAVE_ROUTE)[0]?.body).toEqual({
      acceptsCard: false,
      pixKey: "pix@mooca.example",
    });
  });

  it("explains why a CPF is refused as a Pix key", async () => {
    await openSettings("PaymentMethods", {
      [SAVE_ROUTE]: createErrorReply("invalid_input", { pixKey: "pix_key_is_cpf" }),
    });

    await pasteText("Pix key", "529.982.247-25");
    await saveSettings();

    expect(screen.getByText("Your CPF stays private. Use another kind of key.")).toBeOnTheScreen();
  });

  it("keeps its draft across a restart", async () => {
    const { restart } = await openSettings("PaymentMethods");
    await pasteText("Pix key", "pix@mooca");

    await restart();
    await press("Profile", "tab");
    await press("Payment methods");

    expect(await screen.findByLabelText("Pix key")).toHaveDisplayValue("pix@mooca");
  });
});

describe("instant quotes", () => {
  it("saves the switch with both limits", async () => {
    const { api } = await openSettings("InstantQuotes");

    await press("Offer without a tap", "switch");
    await pasteText("Maximum distance to the pick-up", "12");
    await pasteText("Maximum tow length", "80");
    await saveSettings();

    expect(api.listCalls(SAVE_ROUTE)[0]?.body).toEqual({
      isInstantQuoteEnabled: true,
      instantQuoteMaxPickupKm: 12,
      instantQuoteMaxTowKm: 80,
    });
  });

  it("says that a switch left in a draft is not saved", async () => {
    await openSettings("InstantQuotes");
    await press("Offer without a tap", "switch");
    await press("Back");

    await press("Profile", "tab");
    await press("Instant quotes, Off");

    expect(await screen.findByText("You have unsaved changes.")).toBeOnTheScreen();
  });

  it.each([
    ["0", "This value is too low."],
    ["101", "This value is too high."],
    ["7,5", "Enter whole kilometres, such as 15."],
  ])("refuses a pick-up limit of %j", async (text, expectedError) => {
    await openSettings("InstantQuotes");

    await pasteText("Maximum distance to the pick-up", text);
    await saveSettings();

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it("hides the tow limit from a professional who does not tow", async () => {
    await openSettings("InstantQuotes", createProfileStubs({ services: ["jump"] }));

    expect(screen.queryByLabelText("Maximum tow length")).not.toBeOnTheScreen();
  });
});
