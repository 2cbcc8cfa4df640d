import type { Page } from "@playwright/test";
import type { Offer } from "@/lib/api/generated";
import {
  BEST_RATED_OFFER,
  CHEAPEST_OFFER,
  createOfferList,
  createRequestSetup,
  createServiceRequest,
  EMPTY_RATING_PAGE,
  EXPIRED_REQUEST,
  FASTEST_OFFER,
  LONGEST_PROFESSIONAL,
  RESTARTED_REQUEST,
} from "@/test/fixtures/activity";
import {
  type ApiStubs,
  createErrorReply,
  NETWORK_ERROR,
  NO_RESPONSE,
} from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";

const OFFERS = [FASTEST_OFFER, BEST_RATED_OFFER, CHEAPEST_OFFER];
const LONGEST_OFFERS: Offer[] = [
  { ...BEST_RATED_OFFER, priceCents: 1_234_500, etaMin: 128, professional: LONGEST_PROFESSIONAL },
  {
    ...FASTEST_OFFER,
    priceCents: 1_300_000,
    etaMin: 150,
    professional: { ...FASTEST_OFFER.professional, ratingAverage: null, ratingCount: 0 },
  },
];

/** Offers stay invisible until their entering animation starts. */
function waitForOffers(page: Page) {
  return page
    .getByRole("button", { name: /^Contratar/ })
    .first()
    .click({ trial: true });
}

function createSetup(offers: Offer[], api: ApiStubs = {}, request = createServiceRequest()) {
  return {
    ...createRequestSetup(request, {
      "GET /requests/{id}/offers": createOfferList(offers),
      ...api,
    }),
    prepare: offers.length > 0 ? waitForOffers : undefined,
  };
}

function createUnavailableOfferStubs(): ApiStubs {
  let openOffers = OFFERS;
  return {
    "GET /requests/{id}/offers": () => createOfferList(openOffers),
    "POST /requests/{id}/hire": () => {
      openOffers = [FASTEST_OFFER, BEST_RATED_OFFER];
      return createErrorReply("offer_unavailable");
    },
  };
}

/** The cheapest offer arrives by socket after the list is on screen. */
function createNewOfferSetup() {
  const openOffers = [FASTEST_OFFER];
  return {
    ...createSetup([], { "GET /requests/{id}/offers": () => createOfferList(openOffers) }),
    async prepare(page: Page) {
      await waitForOffers(page);
      openOffers.push(CHEAPEST_OFFER);
      await page.evaluate(
        (offer) => window.preview.fakeRealtime.emit("offer:new", offer),
        CHEAPEST_OFFER,
      );
      await page.getByLabel("Contratar Guincho Bandeirante").click({ trial: true });
    },
  };
}

function openOffer(page: Page) {
  return tap(page, /^Guincho Bandeirante/);
}

async function hireOffer(page: Page) {
  await tap(page, "Contratar Guincho Bandeirante");
  await tap(page, "Confirmar contratação");
}

export const scenes: Scene[] = [
  { name: "offers", isMainFlow: true, ...createSetup(OFFERS) },
  { name: "offers-new", ...createNewOfferSetup() },
  { name: "offers-searching", isMainFlow: true, ...createSetup([]) },
  {
    name: "offers-notifications-denied",
    ...createSetup([]),
    device: { notificationPermission: "denied" },
  },
  { name: "offers-longest", isMainFlow: true, ...createSetup(LONGEST_OFFERS) },
  {
    name: "offers-offline",
    ...createSetup(OFFERS),
    prepare: (page) => waitForOffers(page).then(() => goOffline(page)),
  },
  {
    name: "offers-error",
    ...createSetup([], { "GET /requests/{id}/offers": createErrorReply("internal_error") }),
  },
  { name: "offers-restarted", ...createSetup([FASTEST_OFFER], {}, RESTARTED_REQUEST) },
  {
    name: "offers-cancel",
    ...createSetup(OFFERS),
    prepare: (page) => tap(page, /^Cancelar pedido/),
  },
  {
    name: "offers-hire",
    isMainFlow: true,
    ...createSetup(OFFERS),
    prepare: (page) => tap(page, "Contratar Reboque Mooca"),
  },
  {
    name: "offers-hire-submitting",
    ...createSetup(OFFERS, { "POST /requests/{id}/hire": NO_RESPONSE }),
    prepare: hireOffer,
  },
  {
    name: "offers-hire-offline",
    ...createSetup(OFFERS, { "POST /requests/{id}/hire": NETWORK_ERROR }),
    prepare: hireOffer,
  },
  {
    name: "offers-hire-unavailable",
    ...createSetup(OFFERS, createUnavailableOfferStubs()),
    prepare: hireOffer,
  },
  { name: "offers-detail", isMainFlow: true, ...createSetup(OFFERS), prepare: openOffer },
  {
    name: "offers-detail-ratings",
    ...createSetup(OFFERS),
    async prepare(page) {
      await openOffer(page);
      await page.getByText("Luciana").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "offers-detail-unrated",
    ...createSetup(OFFERS, { "GET /professionals/{id}/ratings": EMPTY_RATING_PAGE }),
    prepare: openOffer,
  },
  {
    name: "offers-detail-error",
    ...createSetup(OFFERS, {
      "GET /professionals/{id}": NO_RESPONSE,
      "GET /professionals/{id}/ratings": NETWORK_ERROR,
    }),
    prepare: openOffer,
  },
  { name: "offers-expired", isMainFlow: true, ...createRequestSetup(EXPIRED_REQUEST) },
  {
    name: "offers-expired-widest",
    ...createRequestSetup({ ...EXPIRED_REQUEST, searchRadiusKm: 100, nextSearchRadiusKm: null }),
  },
];
