import type { Page } from "@playwright/test";
import { HOUR_MS } from "@/constants/time";
import type { Service } from "@/lib/api/generated";
import {
  CAR,
  createAddress,
  LONG_NAMED_VEHICLE,
  MOTORCYCLE,
  UNCOVERED_ADDRESS,
} from "@/test/fixtures/request";
import { TOW_ROUTE } from "@/test/fixtures/routes";
import { DRIVER } from "@/test/fixtures/users";
import { createErrorReply, createPage, NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";

type Action = (page: Page) => Promise<unknown>;

interface SceneOptions extends Partial<Scene> {
  service?: Service;
}

const SEARCH_LABEL = "Buscar endereço ou rodovia";
const LONGEST_STUBS = {
  "GET /vehicles": createPage([LONG_NAMED_VEHICLE]),
  "GET /geocoding/reverse": createAddress("Rodovia Deputado Laércio Côrte (SP-147), km 142", {
    subtitle: "Jardim Nossa Senhora Aparecida, Santa Bárbara d'Oeste - SP",
  }),
};

const confirmPickup: Action = (page) => tap(page, "Confirmar local");
const tapMap: Action = (page) => page.mouse.click(150, 450);
const sendRequest: Action = (page) => tap(page, "Enviar pedido");
const TO_SEARCH: Action[] = [
  (page) => tap(page, SEARCH_LABEL),
  (page) => page.getByLabel(SEARCH_LABEL).fill("gasometro 600, bras"),
];
const TO_DISTRICT: Action[] = [...TO_SEARCH, (page) => tap(page, /^Mooca/)];
const TO_ROUTE: Action[] = [confirmPickup, (page) => tap(page, /^Oficina do Toninho/)];
const TO_TOW_DETAILS: Action[] = [...TO_ROUTE, (page) => tap(page, "Confirmar destino")];

function createScene(
  name: string,
  actions: Action[],
  { service = "tow", ...options }: SceneOptions = {},
): Scene {
  return {
    name: `new-request-${name}`,
    user: DRIVER,
    open: { name: "NewRequest", params: { service } },
    async prepare(page) {
      for (const action of actions) await action(page);
    },
    ...options,
  };
}

export const scenes: Scene[] = [
  createScene("vehicle", [], {
    isMainFlow: true,
    api: { "GET /vehicles": createPage([CAR, MOTORCYCLE]) },
  }),
  createScene("vehicle-add", [], { api: { "GET /vehicles": createPage([]) } }),
  createScene("vehicle-loading", [], { api: { "GET /vehicles": NO_RESPONSE } }),
  createScene("vehicle-offline", [], { device: { isOnline: false } }),

  createScene("pickup", [], { isMainFlow: true }),
  createScene("pickup-loading", [], { api: { "GET /geocoding/reverse": NO_RESPONSE } }),
  createScene("pickup-longest", [], { api: LONGEST_STUBS }),
  createScene("pickup-not-covered", [], { api: { "GET /geocoding/reverse": UNCOVERED_ADDRESS } }),
  createScene("pickup-error", [], {
    api: { "GET /geocoding/reverse": createErrorReply("internal_error") },
  }),
  createScene("pickup-offline", [goOffline, tapMap]),
  createScene("pickup-district", TO_DISTRICT, { isMainFlow: true }),
  createScene("pickup-district-confirmation", [...TO_DISTRICT, confirmPickup]),
  createScene("gps-locating", [], { device: { positionDelayMs: HOUR_MS } }),
  createScene("gps-no-fix", [], { device: { position: null } }),
  createScene("gps-off", [], { device: { locationAccess: "servicesDisabled" } }),
  ...(["undetermined", "denied", "blocked", "approximate"] as const).map((locationAccess) =>
    createScene(`gps-${locationAccess}`, [], { device: { locationAccess } }),
  ),

  createScene("search", TO_SEARCH),
  createScene("search-loading", TO_SEARCH, { api: { "GET /geocoding/search": NO_RESPONSE } }),
  createScene("search-empty", TO_SEARCH, { api: { "GET /geocoding/search": createPage([]) } }),
  createScene("search-offline", [goOffline, ...TO_SEARCH]),

  createScene("dropoff-recent", [confirmPickup]),
  createScene("dropoff-on-map", [confirmPickup, (page) => tap(page, "Escolher no mapa")]),
  createScene("dropoff", TO_ROUTE, { isMainFlow: true }),
  createScene("dropoff-estimated", TO_ROUTE, {
    api: { "GET /routes": { ...TOW_ROUTE, isEstimated: true } },
  }),
  createScene("dropoff-too-far", TO_ROUTE, {
    api: { "GET /routes": { ...TOW_ROUTE, distanceKm: 586.4 } },
  }),

  createScene("details-tow", [...TO_TOW_DETAILS, (page) => tap(page, "Sim, giram", "radio")], {
    isMainFlow: true,
  }),
  createScene("details-invalid", [...TO_TOW_DETAILS, sendRequest]),
  createScene("details-longest", TO_TOW_DETAILS, { api: LONGEST_STUBS }),
  createScene("details-tire", [confirmPickup, (page) => tap(page, "Dianteiro direito", "radio")], {
    service: "tire",
    isMainFlow: true,
  }),
  createScene("details-motorcycle", [confirmPickup, (page) => tap(page, "Traseiro", "radio")], {
    service: "tire",
    api: { "GET /vehicles": createPage([MOTORCYCLE]) },
  }),
  createScene("details-submitting", [confirmPickup, sendRequest], {
    service: "jump",
    api: { "POST /requests": NO_RESPONSE },
  }),
  createScene("details-offline", [confirmPickup, goOffline, sendRequest], { service: "fuel" }),
];
