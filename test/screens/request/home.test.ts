import { screen } from "@testing-library/react-native";
import { navigationRef } from "@/lib/navigation/navigation";
import { createHiredRequest, createRequestStubs, REQUEST_ID } from "@/test/fixtures/activity";
import { CAR, UNCOVERED_ADDRESS } from "@/test/fixtures/request";
import { PICKUP_POSITION } from "@/test/fixtures/routes";
import { DRIVER } from "@/test/fixtures/users";
import { createPage } from "@/test/support/fake-api";
import { renderApp } from "@/test/support/render-app";
import { pressAndSettle, SEND_STUBS } from "@/test/support/request-flow";

const ACTIVE_REQUEST_SETUP = {
  api: createRequestStubs(createHiredRequest("arrived")),
  open: { name: "Request" },
} as const;
const SUSPENDED_DRIVER = { ...DRIVER, suspensionReason: "Repeated false requests" };

it("greets the driver by first name", async () => {
  await renderApp({ user: DRIVER });

  expect(screen.getByText("Hi, Marina")).toBeOnTheScreen();
});

it("names the current area", async () => {
  await renderApp({ user: DRIVER });

  expect(await screen.findByText("Bela Vista, São Paulo - SP")).toBeOnTheScreen();
});

it("says when the current area is not covered", async () => {
  await renderApp({ user: DRIVER, api: { "GET /geocoding/reverse": UNCOVERED_ADDRESS } });

  expect(await screen.findByText("Not yet covered here")).toBeOnTheScreen();
});

it("does not ask for the location permission", async () => {
  const { device } = await renderApp({ user: DRIVER, device: { locationAccess: "undetermined" } });

  expect(device.state.getState().locationAccess).toBe("undetermined");
});

it("suggests adding a vehicle when there is none", async () => {
  await renderApp({ user: DRIVER, api: { "GET /vehicles": createPage([]) } });

  expect(screen.getByText("No vehicles yet")).toBeOnTheScreen();
});

it("offers no service while a request is active", async () => {
  await renderApp({ user: DRIVER, ...ACTIVE_REQUEST_SETUP });

  expect(screen.getByText("Your request is in progress")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Jump start" })).not.toBeOnTheScreen();
});

it("leads back to the active request", async () => {
  await renderApp({ user: DRIVER, ...ACTIVE_REQUEST_SETUP });

  await pressAndSettle("Track request");

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "RequestProgress",
    params: { requestId: REQUEST_ID },
  });
});

it("shows a suspended driver the reason instead of the services", async () => {
  await renderApp({ user: SUSPENDED_DRIVER });

  expect(screen.getByText(/Repeated false requests/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Jump start" })).not.toBeOnTheScreen();
});

it("lets a suspended driver follow a job that is under way", async () => {
  await renderApp({ user: SUSPENDED_DRIVER, ...ACTIVE_REQUEST_SETUP });

  expect(screen.getByRole("button", { name: "Track request" })).toBeOnTheScreen();
});

it("sends a returning driver's jump start in three taps", async () => {
  const { api } = await renderApp({ user: DRIVER, api: SEND_STUBS });

  await pressAndSettle("Jump start");
  await pressAndSettle("Confirm pick-up");
  await pressAndSettle("Send request");

  expect(api.listCalls("POST /requests").map(({ body }) => body)).toEqual([
    {
      service: "jump",
      vehicleId: CAR.id,
      pickup: { ...PICKUP_POSITION, address: "Rua Treze de Maio" },
    },
  ]);
});
