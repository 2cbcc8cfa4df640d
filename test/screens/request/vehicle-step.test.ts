import { screen } from "@testing-library/react-native";
import { CAR, MOTORCYCLE } from "@/test/fixtures/request";
import { press } from "@/test/support/actions";
import { createPage, NETWORK_ERROR } from "@/test/support/fake-api";
import {
  openDetailsStep,
  openRequestFlow,
  pressAndSettle,
  sendRequest,
} from "@/test/support/request-flow";
import { fillVehicleForm } from "@/test/support/vehicle-actions";

it("sends the vehicle that was chosen among several", async () => {
  const { api } = await openRequestFlow("jump", {
    api: { "GET /vehicles": createPage([CAR, MOTORCYCLE]) },
  });

  await press("Honda CG 160", "radio");
  await pressAndSettle("Continue");
  await press("Confirm pick-up");

  expect(await sendRequest(api)).toMatchObject({ vehicleId: MOTORCYCLE.id });
});

it("adds a first vehicle inline and goes on to the pick-up", async () => {
  await openRequestFlow("jump", {
    api: { "GET /vehicles": createPage([]), "POST /vehicles": CAR },
  });

  await fillVehicleForm();
  await pressAndSettle("Save vehicle");

  expect(screen.getByText("Where is the vehicle?")).toBeOnTheScreen();
});

it("replaces the only vehicle with a new one from the details", async () => {
  const { api } = await openDetailsStep("jump", { api: { "POST /vehicles": MOTORCYCLE } });

  await press("Change vehicle");
  await press("Add another vehicle");
  await fillVehicleForm({ Make: "Honda", Model: "CG 160" });
  await pressAndSettle("Save vehicle");

  expect(await sendRequest(api)).toMatchObject({ vehicleId: MOTORCYCLE.id });
});

it("goes on after a retry when the vehicles did not load", async () => {
  const { api } = await openRequestFlow("jump", { api: { "GET /vehicles": NETWORK_ERROR } });
  api.stub({ "GET /vehicles": createPage([CAR]) });

  await pressAndSettle("Retry");

  expect(screen.getByText("Where is the vehicle?")).toBeOnTheScreen();
});
