import { fireEvent, screen } from "@testing-library/react-native";
import { FlashList } from "@shopify/flash-list";
import { AccessibilityInfo } from "react-native";
import { HOUR_MS, SECOND_MS } from "@/constants/time";
import type { Offer } from "@/lib/api/generated";
import {
  BEST_RATED_OFFER,
  CHEAPEST_OFFER,
  createHiredRequest,
  createOfferList,
  createRequestSetup,
  createServiceRequest,
  FASTEST_OFFER,
  REQUEST_ID,
  RESTARTED_REQUEST,
} from "@/test/fixtures/activity";
import { press } from "@/test/support/actions";
import { NO_RESPONSE } from "@/test/support/fake-api";
import { advanceTime, renderApp } from "@/test/support/render-app";
import {
  changeRequest,
  createDeferredReply,
  renderOffers,
  renderRequest,
} from "@/test/support/render-request";

const OFFERS_ROUTE = "GET /requests/{id}/offers";
const ALL_OFFERS = [BEST_RATED_OFFER, FASTEST_OFFER, CHEAPEST_OFFER];

// FlashList positions its rows absolutely, so the order of the tree is not the order on screen.
function listVisibleOffers(): Offer[] {
  return screen.UNSAFE_getByType(FlashList).props.data;
}

/** After the first response, only socket events change the list. */
async function renderWithSocketOnly(offers: Offer[]) {
  const app = await renderOffers(offers);
  app.api.stub({ [OFFERS_ROUTE]: NO_RESPONSE });
  return app;
}

describe("search", () => {
  it.each([0, 5 * HOUR_MS])(
    "counts down with the device clock wrong by %i ms",
    async (deviceClockErrorMs) => {
      await renderApp({ ...createRequestSetup(createServiceRequest()), deviceClockErrorMs });

      await advanceTime(4 * SECOND_MS);

      expect(screen.getByRole("timer")).toHaveTextContent("2:10");
    },
  );

  it("renders no offer again on a countdown tick", async () => {
    await renderOffers([CHEAPEST_OFFER]);
    const { props } = screen.getByText("R$230");

    await advanceTime(2 * SECOND_MS);

    expect(screen.getByText("R$230").props).toBe(props);
  });

  it("updates the answered count on a progress event", async () => {
    const { api, emit } = await renderOffers([]);
    api.stub({ [OFFERS_ROUTE]: { ...createOfferList([]), answeredCount: 4 } });

    await emit("search:progress", { requestId: REQUEST_ID });

    expect(screen.getByText("4 of 9 answered")).toBeOnTheScreen();
  });

  it("offers Settings while waiting with notifications blocked", async () => {
    await renderApp({
      ...createRequestSetup(createServiceRequest()),
      device: { notificationPermission: "blocked" },
    });

    expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });

  it("says so when the professional cancels and the search restarts", async () => {
    const app = await renderRequest(createHiredRequest("en_route"));

    await changeRequest(app, RESTARTED_REQUEST);

    expect(screen.getByText("The professional cancelled")).toBeOnTheScreen();
  });

  it("opens the emergency numbers", async () => {
    await renderOffers([]);

    await press("Emergency");

    expect(screen.getByRole("button", { name: /190/ })).toBeOnTheScreen();
  });
});

describe("offer card", () => {
  it.each(["R$230", "12 min", "4.8", "(212)", "Flatbed"])("shows %s", async (text) => {
    await renderOffers([CHEAPEST_OFFER]);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    [{ acceptsCard: false, acceptsPix: false }, ["Cash"]],
    [{ acceptsCard: true, acceptsPix: false }, ["Cash", "Card"]],
    [{ acceptsCard: false, acceptsPix: true }, ["Cash", "Pix"]],
  ])("with %j lists %j", async (accepted, expectedMethods) => {
    await renderOffers([{ ...CHEAPEST_OFFER, ...accepted }]);

    expect(screen.getAllByText(/^(Cash|Card|Pix)$/).map(({ props }) => props.children)).toEqual(
      expectedMethods,
    );
  });

  it.each([
    ["Best price", /Guincho Bandeirante/],
    ["Fastest", /Auto Socorro Sé/],
  ])("shows %s on the offer of %s", async (highlight, expectedName) => {
    await renderOffers(ALL_OFFERS);

    expect(screen.getByRole("button", { name: new RegExp(highlight) })).toHaveTextContent(
      expectedName,
    );
  });
});

describe("live list", () => {
  it.each([
    ["Price", [CHEAPEST_OFFER, FASTEST_OFFER, BEST_RATED_OFFER]],
    ["ETA", [FASTEST_OFFER, CHEAPEST_OFFER, BEST_RATED_OFFER]],
    ["Rating", [BEST_RATED_OFFER, CHEAPEST_OFFER, FASTEST_OFFER]],
  ])("sorts by %s", async (sort, expectedOffers) => {
    await renderOffers(ALL_OFFERS);

    await press(sort, "radio");

    expect(listVisibleOffers()).toEqual(expectedOffers);
  });

  it("inserts an offer from the socket in sorted order", async () => {
    const { emit } = await renderWithSocketOnly([FASTEST_OFFER]);

    await emit("offer:new", CHEAPEST_OFFER);

    expect(listVisibleOffers()).toEqual([CHEAPEST_OFFER, FASTEST_OFFER]);
  });

  it("announces only the new offer", async () => {
    const { emit } = await renderWithSocketOnly([FASTEST_OFFER]);

    await emit("offer:new", CHEAPEST_OFFER);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "New offer: Guincho Bandeirante, R$230, arrives in 12 min",
    );
  });

  it("shows an offer within 10 s when its event is lost", async () => {
    const { api } = await renderOffers([]);
    api.stub({ [OFFERS_ROUTE]: createOfferList([CHEAPEST_OFFER]) });

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText("R$230")).toBeOnTheScreen();
  });

  it("removes an offer that closes", async () => {
    const { emit } = await renderWithSocketOnly([CHEAPEST_OFFER, FASTEST_OFFER]);

    await emit("offer:closed", { requestId: REQUEST_ID, offerId: CHEAPEST_OFFER.id });

    expect(listVisibleOffers()).toEqual([FASTEST_OFFER]);
  });

  it("ignores an offer whose event arrives after its closing", async () => {
    const { emit } = await renderWithSocketOnly([FASTEST_OFFER]);
    await emit("offer:closed", { requestId: REQUEST_ID, offerId: CHEAPEST_OFFER.id });

    await emit("offer:new", CHEAPEST_OFFER);

    expect(listVisibleOffers()).toEqual([FASTEST_OFFER]);
  });

  it("keeps a new offer when an earlier response arrives late", async () => {
    const lateReply = createDeferredReply(createOfferList([]));
    const { api, emit } = await renderOffers([]);
    api.stub({ [OFFERS_ROUTE]: lateReply.stub });
    await emit("search:progress", { requestId: REQUEST_ID });
    api.stub({ [OFFERS_ROUTE]: NO_RESPONSE });
    await emit("offer:new", CHEAPEST_OFFER);

    await lateReply.send();

    expect(listVisibleOffers()).toEqual([CHEAPEST_OFFER]);
  });

  it("keeps the offers while offline", async () => {
    const { setOnline } = await renderOffers([CHEAPEST_OFFER]);

    await setOnline(false);

    expect(screen.getByText("R$230")).toBeOnTheScreen();
  });

  it("shows the age of the offers while offline", async () => {
    const { setOnline } = await renderOffers([CHEAPEST_OFFER]);

    await setOnline(false);

    expect(screen.getByText("Updated just now")).toBeOnTheScreen();
  });
});

describe("under a finger", () => {
  async function receiveOfferDuringTouch() {
    const { emit } = await renderWithSocketOnly([FASTEST_OFFER]);
    fireEvent(screen.getByTestId("offer-list"), "touchStart");
    await emit("offer:new", CHEAPEST_OFFER);
  }

  it("moves no offer while the list is touched", async () => {
    await receiveOfferDuringTouch();

    await advanceTime(5 * SECOND_MS);

    expect(listVisibleOffers()).toEqual([FASTEST_OFFER]);
  });

  it("inserts the deferred offer after the touch ends", async () => {
    await receiveOfferDuringTouch();

    fireEvent(screen.getByTestId("offer-list"), "touchEnd");
    await advanceTime(2 * SECOND_MS);

    expect(listVisibleOffers()).toEqual([CHEAPEST_OFFER, FASTEST_OFFER]);
  });

  it.each([
    [0, true],
    [SECOND_MS, false],
  ])(
    "%i ms after an offer takes another's position, its Hire button has disabled = %s",
    async (elapsedMs, disabled) => {
      const { emit } = await renderWithSocketOnly([FASTEST_OFFER]);

      await emit("offer:new", CHEAPEST_OFFER);
      await advanceTime(elapsedMs);

      expect(
        screen.getByRole("button", { name: "Hire Guincho Bandeirante", disabled }),
      ).toBeOnTheScreen();
    },
  );

  it.each([
    [0, true],
    [SECOND_MS, false],
  ])(
    "%i ms after the offline banner moves the list, a Hire button has disabled = %s",
    async (elapsedMs, disabled) => {
      const { setOnline } = await renderOffers([CHEAPEST_OFFER]);

      await setOnline(false);
      await advanceTime(elapsedMs);

      expect(
        screen.getByRole("button", { name: "Hire Guincho Bandeirante", disabled }),
      ).toBeOnTheScreen();
    },
  );
});
