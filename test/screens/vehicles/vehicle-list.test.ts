import { screen } from "@testing-library/react-native";
import { CAR } from "@/test/fixtures/request";
import { DRIVER } from "@/test/fixtures/users";
import { pasteText, press } from "@/test/support/actions";
import {
  type ApiCall,
  type ApiStub,
  type ApiStubs,
  createErrorReply,
  createPage,
  NETWORK_ERROR,
} from "@/test/support/fake-api";
import { renderApp } from "@/test/support/render-app";
import { pressAndSettle } from "@/test/support/request-flow";
import { fillVehicleForm } from "@/test/support/vehicle-actions";

function openVehicles(api?: ApiStubs) {
  return renderApp({ user: DRIVER, api, open: { name: "Vehicles" } });
}

async function openDeletionDialog(reply: ApiStub = null) {
  const app = await openVehicles({ "DELETE /vehicles/{id}": reply });
  await press(/^Edit Fiat Argo/);
  await press("Delete vehicle");
  return app;
}

describe("list", () => {
  it("asks for a first vehicle when it is empty", async () => {
    await openVehicles({ "GET /vehicles": createPage([]) });

    expect(screen.getByText("Add your first vehicle")).toBeOnTheScreen();
  });

  it("shows a vehicle after it is added", async () => {
    await openVehicles({ "GET /vehicles": createPage([]), "POST /vehicles": CAR });
    await press("Add vehicle");
    await fillVehicleForm();

    await pressAndSettle("Save vehicle");

    expect(screen.getByLabelText("Plate ABC1D23")).toBeOnTheScreen();
  });

  it("shows a vehicle's change after it is edited", async () => {
    await openVehicles({ "PUT /vehicles/car-id": ({ body }: ApiCall) => ({ ...CAR, ...body }) });
    await press(/^Edit Fiat Argo/);
    await pasteText("Colour", "Azul");

    await pressAndSettle("Save vehicle");

    expect(screen.getByText("2021 · Azul")).toBeOnTheScreen();
  });

  it("is there after a restart with no signal", async () => {
    const { restart, setOnline } = await openVehicles();
    await setOnline(false);
    await restart();

    await pressAndSettle("Vehicles", "tab");

    expect(screen.getByText("Fiat Argo")).toBeOnTheScreen();
  });

  it("loads after a retry", async () => {
    const { api } = await openVehicles({ "GET /vehicles": createErrorReply("internal_error") });
    api.stub({ "GET /vehicles": createPage([CAR]) });

    await pressAndSettle("Retry");

    expect(screen.getByText("Fiat Argo")).toBeOnTheScreen();
  });
});

it("can discard an edit that was left unsaved", async () => {
  await openVehicles();
  await press(/^Edit Fiat Argo/);
  await pasteText("Colour", "Azul");
  await press("Back");
  await press(/^Edit Fiat Argo/);

  await press("Discard changes");

  expect(screen.getByLabelText("Colour")).toHaveDisplayValue("Prata");
});

describe("deletion", () => {
  it("does nothing without confirmation", async () => {
    const { api } = await openDeletionDialog();

    await pressAndSettle("Cancel");

    expect(api.listCalls("DELETE /vehicles/{id}")).toEqual([]);
  });

  it.each([
    ["deletes it", null],
    ["has already deleted it", createErrorReply("not_found")],
  ])("removes the vehicle when the server %s", async (_, reply) => {
    await openDeletionDialog(reply);

    await pressAndSettle("Delete");

    expect(screen.getByText("Add your first vehicle")).toBeOnTheScreen();
  });

  it("shows a failure in the dialog", async () => {
    await openDeletionDialog(NETWORK_ERROR);

    await pressAndSettle("Delete");

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });
});
