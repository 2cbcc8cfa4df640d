import { HOUR_MS } from "../../src/core/clock";
import { SAO_PAULO } from "../support/locations";
import { createRequestWithOffer, createTestJob, createTestRequest, TOW } from "../support/requests";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";
import { createTestVehicle } from "../support/vehicles";
import type { CallFactory } from "./calls";

type Party = "driver" | "professional";

function createPartyCallFactory(party: Party, createRecords: typeof createTestJob, body?: object) {
  return async () => {
    const records = await createRecords();
    return { user: records[party], parameters: { id: records.request.id }, body };
  };
}

async function createStalledJob() {
  const records = await createTestJob({ status: "arrived" });
  await server.advanceClock(HOUR_MS);
  return records;
}

function createCompletedJob() {
  return createTestJob({ status: "completed" });
}

const REASON = { reason: "Sem contato" };

export const requestCallFactories: Record<string, CallFactory> = {
  async createRequest() {
    const user = await createTestDriver();
    const vehicle = await createTestVehicle(user);
    return {
      user,
      parameters: { "idempotency-key": vehicle.id },
      body: { ...TOW, vehicleId: vehicle.id },
    };
  },
  async hireOffer() {
    const { driver, request, offer } = await createRequestWithOffer();
    return { user: driver, parameters: { id: request.id }, body: { offerId: offer.id } };
  },
  async retryRequest() {
    const { driver, request } = await createTestRequest();
    await server.advanceClock(HOUR_MS);
    return { user: driver, parameters: { id: request.id }, body: { radiusKm: 60 } };
  },
  getRequest: createPartyCallFactory("driver", createTestJob),
  listOffers: createPartyCallFactory("driver", createRequestWithOffer),
  cancelRequest: createPartyCallFactory("driver", createTestJob),
  closeStalledRequest: createPartyCallFactory("driver", createStalledJob, REASON),
  saveRating: createPartyCallFactory("driver", createCompletedJob, { stars: 4, comment: "Bom" }),
  createShareLink: createPartyCallFactory("driver", createTestJob),
  getShareLink: createPartyCallFactory("driver", createTestJob),
  revokeShareLink: createPartyCallFactory("driver", createTestJob),
  async getSharePage() {
    const { driver, request } = await createTestJob();
    const { body } = await driver.post(`/requests/${request.id}/share`);
    return { parameters: { token: body.url.split("/").at(-1) } };
  },
  createReport: createPartyCallFactory("driver", createTestJob, {
    category: "other",
    description: "Atraso",
    photoIds: [],
  }),

  acceptIncomingRequest: createPartyCallFactory("professional", createRequestWithOffer),
  declineIncomingRequest: createPartyCallFactory("professional", createRequestWithOffer),
  getJob: createPartyCallFactory("professional", createTestJob),
  changeJobStatus: createPartyCallFactory("professional", createTestJob, {
    status: "en_route",
    paymentMethod: "cash",
  }),
  cancelJob: createPartyCallFactory("professional", createTestJob),
  closeStalledJob: createPartyCallFactory("professional", createStalledJob, REASON),
  savePresence: () => ({ body: { isOnline: true, position: SAO_PAULO } }),
  sendPing: createPartyCallFactory("professional", createTestJob, {
    ...SAO_PAULO,
    at: server.clock.now().toISOString(),
  }),
};
