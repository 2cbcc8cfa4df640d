import { screen } from "@testing-library/react-native";
import { CAR, MOTORCYCLE } from "@/test/fixtures/request";
import { DROPOFF_POSITION } from "@/test/fixtures/routes";
import { pasteText, press } from "@/test/support/actions";
import { createPage } from "@/test/support/fake-api";
import { openDetailsStep, sendRequest } from "@/test/support/request-flow";

it("sends a tow with its drop-off, whether it rolls, and the notes", async () => {
  const { api } = await openDetailsStep("tow");

  await press("They don't", "radio");
  await pasteText("Notes (optional)", " Low garage ");

  expect(await sendRequest(api)).toMatchObject({
    service: "tow",
    dropoff: { ...DROPOFF_POSITION, address: "Oficina do Toninho" },
    rolls: false,
    notes: "Low garage",
  });
});

it("summarises a tow with its distance", async () => {
  await openDetailsStep("tow");

  expect(screen.getByText("Towing · 20 km")).toBeOnTheScreen();
});

it.each([
  ["Rear left", "rear_left", CAR],
  ["Front", "front", MOTORCYCLE],
])("sends the wheel %s as %s", async (label, wheelPosition, vehicle) => {
  const { api } = await openDetailsStep("tire", {
    api: { "GET /vehicles": createPage([vehicle]) },
  });

  await press(label, "radio");

  expect(await sendRequest(api)).toMatchObject({ wheelPosition });
});

it.each(["tow", "tire"] as const)(
  "does not send %s before its question is answered",
  async (service) => {
    const { api } = await openDetailsStep(service);

    const body = await sendRequest(api);

    expect(body).toBeUndefined();
    expect(screen.getByText("Choose an option.")).toBeOnTheScreen();
  },
);

it.each(["fuel", "locksmith"] as const)("sends %s with no further question", async (service) => {
  const { api } = await openDetailsStep(service);

  expect(await sendRequest(api)).toMatchObject({ service });
});

it("limits the notes to 300 characters", async () => {
  await openDetailsStep("jump");

  expect(screen.getByLabelText("Notes (optional)")).toHaveProp("maxLength", 300);
});
