import { randomUUID } from "node:crypto";
import { JOB_STAGES } from "../../src/requests/input-schemas";
import { moveNorthByRoad, SAO_PAULO } from "./locations";
import {
  createTestProfessional,
  type ProfessionalOptions,
  type TestProfessional,
} from "./professionals";
import { createTestDriver, type TestUser } from "./users";
import { createTestVehicle } from "./vehicles";

export const PICKUP = { ...SAO_PAULO, address: "Rua Treze de Maio, 820" };
export const DROPOFF = { ...moveNorthByRoad(SAO_PAULO, -20), address: "Avenida Industrial, 600" };

/** A tow of 20 km by road, which the default professional quotes at R$230. */
export const TOW = {
  service: "tow",
  pickup: PICKUP,
  dropoff: DROPOFF,
  rolls: true,
  notes: "Garagem com altura de 2,20 m.",
};

interface RequestOptions {
  driver?: TestUser;
  vehicle?: object;
  input?: object;
}

interface OfferOptions extends RequestOptions {
  professional?: TestProfessional | ProfessionalOptions;
}

interface JobOptions extends OfferOptions {
  status?: "hired" | (typeof JOB_STAGES)[number];
  paymentMethod?: string;
}

export function postRequest(
  driver: TestUser,
  input: object,
  idempotencyKey: string = randomUUID(),
) {
  return driver.post("/requests", { ...TOW, ...input }).set("Idempotency-Key", idempotencyKey);
}

export async function createTestRequest(options: RequestOptions = {}) {
  const driver = options.driver ?? (await createTestDriver());
  const vehicle = await createTestVehicle(driver, options.vehicle);
  const response = await postRequest(driver, { vehicleId: vehicle.id, ...options.input }).expect(
    201,
  );
  return { driver, vehicle, request: response.body };
}

export async function listIncomingRequests(professional: TestUser) {
  return (await professional.get("/incoming-requests").expect(200)).body.items;
}

export async function sendOffer(professional: TestUser, requestId: string) {
  return (await professional.post(`/incoming-requests/${requestId}/accept`).expect(200)).body;
}

export async function listOffers(driver: TestUser, requestId: string) {
  return (await driver.get(`/requests/${requestId}/offers`).expect(200)).body.items;
}

export async function getRequest(driver: TestUser, requestId: string) {
  return (await driver.get(`/requests/${requestId}`).expect(200)).body;
}

export async function createRequestWithOffer({
  professional: given = {},
  ...options
}: OfferOptions = {}) {
  const professional = "token" in given ? given : await createTestProfessional(given);
  const created = await createTestRequest(options);
  return { ...created, professional, offer: await sendOffer(professional, created.request.id) };
}

/** Hires an offer and moves the job to `status`. `request` is the driver's view in that status. */
export async function createTestJob({
  status = "hired",
  paymentMethod = "cash",
  ...options
}: JobOptions = {}) {
  const created = await createRequestWithOffer(options);
  const { driver, professional, request, offer } = created;
  await postHire(driver, offer).expect(200);

  const stageCount = JOB_STAGES.findIndex((stage) => stage === status) + 1;
  for (const stage of JOB_STAGES.slice(0, stageCount)) {
    await professional
      .post(`/jobs/${request.id}/status`, { status: stage, paymentMethod })
      .expect(200);
  }
  return { ...created, request: await getRequest(driver, request.id) };
}

/** Returns, for each of `professionals`, whether they have an incoming request. */
export function listNotifiedFlags(professionals: TestUser[]) {
  return Promise.all(
    professionals.map(
      async (professional) => (await listIncomingRequests(professional)).length > 0,
    ),
  );
}

export function postHire(driver: TestUser, offer: { id: string; requestId: string }) {
  return driver.post(`/requests/${offer.requestId}/hire`, { offerId: offer.id });
}

export async function createRequestWithTwoOffers() {
  const otherProfessional = await createTestProfessional();
  const created = await createRequestWithOffer();
  const otherOffer = await sendOffer(otherProfessional, created.request.id);
  return { ...created, otherProfessional, otherOffer };
}
