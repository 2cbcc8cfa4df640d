import { screen } from "@testing-library/react-native";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { navigationRef } from "@/lib/navigation/navigation";
import { createProfileStubs } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { press } from "@/test/support/actions";
import { renderApp, settle } from "@/test/support/render-app";

function openProfile(profile?: Partial<ProfessionalProfile>) {
  return renderApp({
    user: PROFESSIONAL,
    open: { name: "Profile" },
    api: createProfileStubs(profile),
  });
}

describe("a reviewer's decision", () => {
  it.each<[Partial<ProfessionalProfile>, string]>([
    [{ status: "approved", prices: [] }, "Application approved"],
    [
      { status: "rejected", rejectReason: "The licence has expired." },
      "Reason: The licence has expired.",
    ],
  ])("shows %j at once", async (decision, expectedText) => {
    const { api, emit } = await openProfile({ status: "pending" });

    api.stub(createProfileStubs(decision));
    await emit("account:changed");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the reason of a suspension at once", async () => {
    const { api, emit } = await openProfile();

    api.stub({
      ...createProfileStubs({ status: "suspended" }),
      "GET /me": { ...PROFESSIONAL, suspensionReason: "Overcharging" },
    });
    await emit("account:changed");

    expect(await screen.findByText(/Overcharging/)).toBeOnTheScreen();
  });
});

describe("an approved profile", () => {
  it("counts the services that have no price", async () => {
    await openProfile({ services: ["tow", "tire", "jump"] });

    expect(screen.getByText("1 service with no price")).toBeOnTheScreen();
  });

  it("is there after a cold start with no signal", async () => {
    const { setOnline, restart } = await openProfile();

    await setOnline(false);
    await restart();
    await press("Profile", "tab");

    expect(await screen.findByText("Reboque Mooca Ltda.")).toBeOnTheScreen();
  });

  it.each([
    ["Pricing", "Pricing"],
    ["Payment methods", "PaymentMethods"],
    ["Instant quotes, Off", "InstantQuotes"],
    ["Application and documents", "Application"],
    ["What drivers see", "ProfilePreview"],
    ["History and earnings", "Earnings"],
    ["Ratings received", "RatingsReceived"],
  ])("leads from %j to %s", async (label, expectedRoute) => {
    await openProfile();

    await press(label);
    await settle();

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
  });
});
