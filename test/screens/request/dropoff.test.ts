import { screen } from "@testing-library/react-native";
import { createAddressStubs, NEARBY_POSITION, UNCOVERED_ADDRESS } from "@/test/fixtures/request";
import { TOW_ROUTE } from "@/test/fixtures/routes";
import { press } from "@/test/support/actions";
import { type ApiStub, NETWORK_ERROR } from "@/test/support/fake-api";
import { dragPin, tapMap } from "@/test/support/map-actions";
import { settle } from "@/test/support/render-app";
import {
  chooseRecentDropoff,
  openDropoffStep,
  pressAndSettle,
  searchAddress,
} from "@/test/support/request-flow";

const getConfirmButton = () => screen.getByRole("button", { name: "Confirm drop-off" });

async function showRoute(reply: ApiStub) {
  const app = await openDropoffStep({ api: { "GET /routes": reply } });
  await chooseRecentDropoff();
  return app;
}

it("offers recent drop-offs before typing", async () => {
  await openDropoffStep();

  expect(screen.getByText("Oficina do Toninho")).toBeOnTheScreen();
});

it("shows the road distance to a search result", async () => {
  await openDropoffStep();

  await searchAddress("gasometro 600");
  await pressAndSettle(/^Rua do Gasômetro/);

  expect(screen.getByText("20 km")).toBeOnTheScreen();
});

it("marks an estimated distance", async () => {
  const route = { ...TOW_ROUTE, isEstimated: true };

  await showRoute(route);

  expect(screen.getByText("about 20 km")).toBeOnTheScreen();
});

it("passes an estimated route to the map", async () => {
  const route = { ...TOW_ROUTE, isEstimated: true };

  await showRoute(route);

  expect(screen.getByTestId("map")).toHaveProp("route", route);
});

it("accepts a route of exactly 500 km", async () => {
  await showRoute({ ...TOW_ROUTE, distanceKm: 500 });

  expect(getConfirmButton()).toBeEnabled();
});

it("refuses a route over 500 km", async () => {
  await showRoute({ ...TOW_ROUTE, distanceKm: 500.1 });

  expect(
    screen.getByText("A tow can be up to 500 km. Choose a closer drop-off."),
  ).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

it("accepts a drop-off outside coverage", async () => {
  await openDropoffStep({ api: createAddressStubs(() => UNCOVERED_ADDRESS) });
  await press("Choose on the map");

  await tapMap(NEARBY_POSITION);
  await settle();

  expect(getConfirmButton()).toBeEnabled();
});

it("refuses a drop-off that is still at the pick-up", async () => {
  await openDropoffStep();

  await pressAndSettle("Choose on the map");

  expect(getConfirmButton()).toBeDisabled();
});

it("shows the last distance without accepting it when the new route fails", async () => {
  const { api } = await showRoute(TOW_ROUTE);
  api.stub({ "GET /routes": NETWORK_ERROR });

  await dragPin("dropoff", NEARBY_POSITION);
  await settle();

  expect(screen.getByText("20 km")).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

it("retries a failed route", async () => {
  const { api } = await showRoute(NETWORK_ERROR);
  api.stub({ "GET /routes": TOW_ROUTE });

  await pressAndSettle("Retry");

  expect(screen.getByText("20 km")).toBeOnTheScreen();
});
