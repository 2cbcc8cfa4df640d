import { screen } from "@testing-library/react-native";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { createOnlineStubs, DEFAULT_JOB_STUBS } from "@/test/fixtures/jobs";
import { createProfessionalProfile, createProfileStubs } from "@/test/fixtures/profile";
import { PROFESSIONAL } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import type { ApiStubs } from "@/test/support/fake-api";
import { renderApp, settle } from "@/test/support/render-app";

const SUBMIT_ROUTE = "PUT /me/professional/application";
const REJECTED = { status: "rejected", rejectReason: "The plate differs." } as const;

function openApplication(profile: Partial<ProfessionalProfile> = {}, api: ApiStubs = {}) {
  return renderApp({
    user: PROFESSIONAL,
    open: { name: "Application" },
    api: { ...createProfileStubs(profile), [SUBMIT_ROUTE]: createProfessionalProfile(), ...api },
  });
}

async function changePlate(plate: string) {
  await press("Edit: Truck");
  await pasteText("Plate", plate);
  await press("Continue");
}

describe("after a rejection", () => {
  it("shows the reason beside the fields", async () => {
    await openApplication(REJECTED);

    await press("Edit: Truck");

    expect(screen.getByText("The plate differs.")).toBeOnTheScreen();
  });

  it("resubmits the correction with the saved documents", async () => {
    const { api } = await openApplication(REJECTED);

    await changePlate("ABC-1234");
    await press("Resubmit");
    await settle();

    expect(api.listCalls(SUBMIT_ROUTE)).toMatchObject([
      { body: { truckPlate: "ABC1234", licenceDocumentId: "licence-id" } },
    ]);
  });
});

describe("after approval", () => {
  it("holds a change that returns to review until it is confirmed", async () => {
    const { api } = await openApplication();

    await changePlate("ABC-1234");
    await press("Save");
    await screen.findByText("Go back to review?");

    expect(api.listCalls(SUBMIT_ROUTE)).toEqual([]);
  });

  it("sends that change once it is confirmed", async () => {
    const { api } = await openApplication();
    await changePlate("ABC-1234");
    await press("Save");

    await press("Yes, submit");
    await settle();

    expect(api.listCalls(SUBMIT_ROUTE)).toMatchObject([{ body: { truckPlate: "ABC1234" } }]);
  });

  it("stops sharing the location on returning to review", async () => {
    const { api, device } = await openApplication({}, createOnlineStubs());
    api.stub({
      ...DEFAULT_JOB_STUBS,
      [SUBMIT_ROUTE]: createProfessionalProfile({ status: "pending" }),
    });
    await changePlate("ABC-1234");
    await press("Save");

    await press("Yes, submit");
    await settle();

    expect(device.isTrackingLocation).toBe(false);
  });

  it("saves a change of services with no warning", async () => {
    const { api } = await openApplication();

    await press("Edit: Services");
    await press("Jump start", "checkbox");
    await press("Continue");
    await press("Save");
    await settle();

    expect(api.listCalls(SUBMIT_ROUTE)).toMatchObject([{ body: { services: ["tow"] } }]);
  });

  it("opens the step of a field that was left invalid", async () => {
    await openApplication();
    await press("Edit: Truck");
    await pasteText("Plate", "AB1");
    await press("Back");

    await press("Save");

    expect(await screen.findByText("Use the format ABC1D23 or ABC-1234.")).toBeOnTheScreen();
  });

  it("reports no unsaved changes after a step is only viewed", async () => {
    await openApplication();

    await press("Edit: Photos");
    await press("Back");

    expect(screen.queryByText("You have unsaved changes.")).not.toBeOnTheScreen();
  });

  it("restores the saved values when the changes are discarded", async () => {
    await openApplication();
    await changePlate("ABC-1234");

    await press("Discard changes");

    expect(screen.getByLabelText("Plate RMO5C21")).toBeOnTheScreen();
  });
});
