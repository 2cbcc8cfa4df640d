import { MINUTE_MS } from "@/constants/time";
import {
  createClosedRequest,
  createCompletedRequest,
  createHiredRequest,
  createRequestSetup,
  CANCELLED_REQUEST,
  LONGEST_PROFESSIONAL,
  OWN_RATING,
  PIX_FIELDS,
  TRACKING,
} from "@/test/fixtures/activity";
import { PICKUP_POSITION, TOW_ROUTE } from "@/test/fixtures/routes";
import { createTimestamp } from "@/test/fixtures/time";
import { NETWORK_ERROR, NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";

const ARRIVED_REQUEST = createHiredRequest("arrived", {
  tracking: { ...TRACKING, lat: -23.5575, lng: -46.6457, etaMin: null, route: null },
});
const STALLED_REQUEST = { ...ARRIVED_REQUEST, closableAt: createTimestamp(-MINUTE_MS) };
const TOWING_REQUEST = createHiredRequest("in_service", {
  ...PIX_FIELDS,
  tracking: { ...TRACKING, ...PICKUP_POSITION, etaMin: 30, route: TOW_ROUTE },
});
const RATED_REQUEST = createCompletedRequest({ rating: OWN_RATING });

export const scenes: Scene[] = [
  { name: "tracking", isMainFlow: true, ...createRequestSetup(createHiredRequest("en_route")) },
  {
    name: "tracking-no-position",
    ...createRequestSetup(createHiredRequest("hired", { tracking: null })),
  },
  {
    name: "tracking-offline",
    ...createRequestSetup(
      createHiredRequest("en_route", {
        tracking: { ...TRACKING, at: createTimestamp(-3 * MINUTE_MS) },
      }),
    ),
    prepare: goOffline,
  },
  {
    name: "tracking-longest",
    ...createRequestSetup(
      createHiredRequest("en_route", {
        ...PIX_FIELDS,
        priceCents: 1_234_500,
        professional: LONGEST_PROFESSIONAL,
        tracking: { ...TRACKING, etaMin: 128 },
      }),
    ),
  },
  {
    name: "tracking-shared",
    ...createRequestSetup(createHiredRequest("en_route"), {
      "GET /requests/{id}/share": { url: "https://pisca.test/share/token" },
    }),
  },
  { name: "tracking-arrived", ...createRequestSetup(ARRIVED_REQUEST) },
  { name: "tracking-towing", ...createRequestSetup(TOWING_REQUEST) },
  { name: "tracking-stalled", ...createRequestSetup(STALLED_REQUEST) },
  {
    name: "tracking-close",
    ...createRequestSetup(STALLED_REQUEST),
    prepare: (page) => tap(page, "Encerrar serviço parado"),
  },
  { name: "tracking-cancelled", ...createRequestSetup(CANCELLED_REQUEST) },
  {
    name: "tracking-closed",
    ...createRequestSetup(
      createClosedRequest("reviewer", "O guincho teve uma pane e não pôde concluir o serviço."),
    ),
  },
  {
    name: "rate",
    isMainFlow: true,
    ...createRequestSetup(createCompletedRequest()),
    prepare: (page) => tap(page, "4 estrelas", "radio"),
  },
  {
    name: "rate-invalid",
    ...createRequestSetup(createCompletedRequest({ professional: LONGEST_PROFESSIONAL })),
    prepare: (page) => tap(page, "Enviar avaliação"),
  },
  {
    name: "rate-edit-submitting",
    ...createRequestSetup(RATED_REQUEST, { "PUT /requests/{id}/rating": NO_RESPONSE }),
    prepare: (page) => tap(page, "Salvar"),
  },
  {
    name: "rate-edit-offline",
    ...createRequestSetup(RATED_REQUEST, { "PUT /requests/{id}/rating": NETWORK_ERROR }),
    prepare: (page) => tap(page, "Salvar"),
  },
];
