import { screen } from "@testing-library/react-native";
import { createProfessionalProfile, createProfileWriteStubs } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { pasteText, press, typeText } from "@/test/support/actions";
import { renderApp, settle } from "@/test/support/render-app";

const SAVE_ROUTE = "PUT /me/professional/prices";
const PROFILE = createProfessionalProfile({ services: ["tow", "tire", "jump"] });

async function openPrice(serviceName: string) {
  const app = await renderApp({
    user: PROFESSIONAL,
    open: { name: "Pricing" },
    api: createProfileWriteStubs(SAVE_ROUTE, PROFILE, ({ body }) => ({ ...PROFILE, ...body })),
  });
  await press(new RegExp(serviceName));
  return app;
}

async function savePrice() {
  await press("Save");
  await settle();
}

describe("the example", () => {
  it("follows the typed rates and rounds half up", async () => {
    await openPrice("Towing");

    await pasteText("Rate per km", "4,10");
    await press("85 km", "radio");

    expect(screen.getByText("R$499")).toBeOnTheScreen();
  });

  it("adds the surcharge for a heavy vehicle", async () => {
    await openPrice("Towing");

    expect(screen.getByText("R$530")).toBeOnTheScreen();
  });
});

describe("the form", () => {
  it("uses the decimal keypad", async () => {
    await openPrice("Towing");

    expect(screen.getByLabelText("Base fee")).toHaveProp("inputMode", "decimal");
  });

  it("asks for a rate per km only for towing", async () => {
    await openPrice("Jump start");

    expect(screen.queryByLabelText("Rate per km")).not.toBeOnTheScreen();
  });

  it.each([
    ["typed", typeText],
    ["pasted", pasteText],
  ])("saves a %s amount in cents, beside the other prices", async (_, enterText) => {
    const { api } = await openPrice("Tire change");

    await enterText("Base fee", "R$ 1.080,5");
    await savePrice();

    const newPrice = {
      service: "tire",
      baseFeeCents: 108_050,
      perKmCents: 0,
      heavySurchargeCents: 0,
    };
    expect(api.listCalls(SAVE_ROUTE)).toMatchObject([
      { body: { prices: [...PROFILE.prices, newPrice] } },
    ]);
  });

  it("shows the saved price in the list", async () => {
    await openPrice("Towing");

    await pasteText("Rate per km", "5.5");
    await savePrice();

    expect(screen.getByText("R$150 + R$5.50/km")).toBeOnTheScreen();
  });

  it("names the cause of an invalid amount", async () => {
    await openPrice("Towing");

    await pasteText("Rate per km", "3,755");
    await savePrice();

    expect(screen.getByText("Use at most 2 decimal places.")).toBeOnTheScreen();
  });

  it("says so when saving offline", async () => {
    const { setOnline } = await openPrice("Towing");
    await setOnline(false);

    await savePrice();

    expect(screen.getByText("You're offline. Check your signal and try again.")).toBeOnTheScreen();
  });

  it("keeps its draft across a restart", async () => {
    const { restart } = await openPrice("Towing");
    await pasteText("Base fee", "175");

    await restart();
    await press("Profile", "tab");
    await press(/^Pricing/);
    await press(/Towing/);

    expect(await screen.findByLabelText("Base fee")).toHaveDisplayValue("175");
  });

  it("removes only this service's price, after a confirmation", async () => {
    const { api } = await openPrice("Towing");

    await press("Remove price");
    await press("Yes, remove");
    await settle();

    expect(api.listCalls(SAVE_ROUTE)).toMatchObject([{ body: { prices: [{ service: "jump" }] } }]);
  });
});
