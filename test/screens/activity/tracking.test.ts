import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import {
  createHiredRequest,
  createRequestSetup,
  PIX_FIELDS,
  REQUEST_ID,
  RESTARTED_REQUEST,
  TRACKING,
} from "@/test/fixtures/activity";
import { APPROACH_ROUTE, DROPOFF_POSITION, TRUCK_POSITION } from "@/test/fixtures/routes";
import { createTimestamp } from "@/test/fixtures/time";
import { press } from "@/test/support/actions";
import { NETWORK_ERROR } from "@/test/support/fake-api";
import { advanceTime, renderApp, settle } from "@/test/support/render-app";
import { changeRequest, renderRequest } from "@/test/support/render-request";

const EN_ROUTE_REQUEST = createHiredRequest("en_route");
const NEXT_POSITION = { lat: -23.551, lng: -46.641 };
const PING = {
  ...TRACKING,
  ...NEXT_POSITION,
  requestId: REQUEST_ID,
  etaMin: 5,
  at: createTimestamp(),
};

describe("summary", () => {
  it.each(["Arrives in 8 min", "R$230", "Guincho Bandeirante", "GUI2C40"])(
    "shows %s",
    async (text) => {
      await renderRequest(EN_ROUTE_REQUEST);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it.each([0, -5 * HOUR_MS])(
    "ages the position with the device clock wrong by %i ms",
    async (deviceClockErrorMs) => {
      await renderApp({ ...createRequestSetup(EN_ROUTE_REQUEST), deviceClockErrorMs });

      await advanceTime(3 * SECOND_MS);

      expect(screen.getByText("Position updated 7 s ago")).toBeOnTheScreen();
    },
  );

  it("announces a change of status", async () => {
    const app = await renderRequest(EN_ROUTE_REQUEST);

    await changeRequest(app, createHiredRequest("arrived"));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Arrived");
  });
});

describe("ping", () => {
  it("moves the truck", async () => {
    const { emit } = await renderRequest(EN_ROUTE_REQUEST);

    await emit("pro:location", PING);

    expect(screen.getByTestId("marker-truck")).toHaveProp("coordinates", NEXT_POSITION);
  });

  it("updates the ETA", async () => {
    const { emit } = await renderRequest(EN_ROUTE_REQUEST);

    await emit("pro:location", PING);

    expect(screen.getByText("Arrives in 5 min")).toBeOnTheScreen();
  });

  it.each([
    ["is older than the shown position", { at: createTimestamp(-MINUTE_MS) }],
    ["belongs to another request", { requestId: "other-id" }],
  ])("is ignored when it %s", async (_, overrides) => {
    const { emit } = await renderRequest(EN_ROUTE_REQUEST);

    await emit("pro:location", { ...PING, ...overrides });

    expect(screen.getByTestId("marker-truck")).toHaveProp("coordinates", TRUCK_POSITION);
  });

  it("is not overwritten by a poll with an older position", async () => {
    const { emit } = await renderRequest(EN_ROUTE_REQUEST);
    await emit("pro:location", PING);

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByTestId("marker-truck")).toHaveProp("coordinates", NEXT_POSITION);
  });

  it("is discarded when another professional is hired", async () => {
    const app = await renderRequest(EN_ROUTE_REQUEST);
    await app.emit("pro:location", PING);
    await changeRequest(app, RESTARTED_REQUEST);

    await changeRequest(
      app,
      createHiredRequest("hired", { version: 5, hiredOfferId: "other-offer" }),
    );

    expect(screen.getByTestId("marker-truck")).toHaveProp("coordinates", TRUCK_POSITION);
  });

  it("does not render the rest of the screen again", async () => {
    const { emit } = await renderRequest(EN_ROUTE_REQUEST);
    const { props } = screen.getByText("Guincho Bandeirante");

    await emit("pro:location", PING);

    expect(screen.getByText("Guincho Bandeirante").props).toBe(props);
  });
});

describe("map", () => {
  it("draws the route to the pick-up", async () => {
    await renderRequest(EN_ROUTE_REQUEST);

    expect(screen.getByTestId("map")).toHaveProp("route", APPROACH_ROUTE);
  });

  it("does not move the camera on a ping", async () => {
    const { emit } = await renderRequest(EN_ROUTE_REQUEST);
    const { focus } = screen.getByTestId("map").props;

    await emit("pro:location", PING);

    expect(screen.getByTestId("map").props.focus).toBe(focus);
  });

  it("fits the latest position when the driver recentres", async () => {
    const { emit } = await renderRequest(EN_ROUTE_REQUEST);
    await emit("pro:location", PING);

    await press("Recentre the map");

    expect(screen.getByTestId("map").props.focus).toContainEqual(NEXT_POSITION);
  });

  it("fits the truck again when it arrives", async () => {
    const app = await renderRequest(EN_ROUTE_REQUEST);
    await app.emit("pro:location", PING);

    await changeRequest(app, createHiredRequest("arrived"));

    expect(screen.getByTestId("map").props.focus).toContainEqual(NEXT_POSITION);
  });

  it("fits the drop-off when the tow starts", async () => {
    const app = await renderRequest(EN_ROUTE_REQUEST);

    await changeRequest(app, createHiredRequest("in_service"));

    expect(screen.getByTestId("map").props.focus).toContainEqual(DROPOFF_POSITION);
  });
});

describe("actions", () => {
  const SHARE_LINK = { url: "https://pisca.test/share/token" };

  it("calls the professional", async () => {
    const { device } = await renderRequest(EN_ROUTE_REQUEST);

    await press("Call");

    expect(device.openedUrls).toEqual(["tel:+5511991234567"]);
  });

  it("shows the number on a phone with no dialer", async () => {
    await renderApp({ ...createRequestSetup(EN_ROUTE_REQUEST), device: { canOpenUrls: false } });

    await press("Call");

    expect(await screen.findByText("(11) 99123-4567")).toBeOnTheScreen();
  });

  it("shares the link", async () => {
    const { device } = await renderRequest(EN_ROUTE_REQUEST, {
      "POST /requests/{id}/share": SHARE_LINK,
    });

    await press("Share");
    await settle();

    expect(device.sharedTexts).toEqual([expect.stringContaining(SHARE_LINK.url)]);
  });

  it("says so when the link cannot be created", async () => {
    await renderRequest(EN_ROUTE_REQUEST, { "POST /requests/{id}/share": NETWORK_ERROR });

    await press("Share");

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });

  it("revokes the link", async () => {
    await renderRequest(EN_ROUTE_REQUEST, {
      "GET /requests/{id}/share": SHARE_LINK,
      "DELETE /requests/{id}/share": null,
    });

    await press("Turn off link");

    expect(await screen.findByText("Link turned off")).toBeOnTheScreen();
  });

  it("copies the Pix code", async () => {
    const { device } = await renderRequest(createHiredRequest("in_service", PIX_FIELDS));

    await press("Copy Pix code");

    expect(device.clipboard).toBe(PIX_FIELDS.pixPayload);
  });

  it("offers no Pix code before the service starts", async () => {
    await renderRequest(createHiredRequest("en_route", PIX_FIELDS));

    expect(screen.queryByText("Copy Pix code")).not.toBeOnTheScreen();
  });

  it("offers no Pix code when the professional has no key", async () => {
    await renderRequest(createHiredRequest("in_service"));

    expect(screen.queryByText("Copy Pix code")).not.toBeOnTheScreen();
  });

  it("opens the emergency numbers", async () => {
    await renderRequest(EN_ROUTE_REQUEST);

    await press("Emergency");

    expect(screen.getByRole("button", { name: /190/ })).toBeOnTheScreen();
  });
});
