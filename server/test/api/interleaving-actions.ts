import type { Response } from "supertest";
import { expireSearchesHandler, advanceSearchHandler } from "../../src/matching/search-jobs";
import { getRequest } from "../../src/requests/find-requests";
import { JOB_STAGES } from "../../src/requests/input-schemas";
import type { TestProfessional } from "../support/professionals";
import { postRequest } from "../support/requests";
import { server } from "../support/test-server";
import type { TestUser } from "../support/users";

/** A driver with their latest request. */
export interface RequestingDriver extends TestUser {
  vehicleId: string;
  requestId: string;
}

interface Actors {
  driver: RequestingDriver;
  professional: TestProfessional;
  /** One of the two above: the target of a suspension or deletion. */
  user: TestUser;
  reviewer: TestUser;
}

const REASON = { reason: "Fraude" };

export const ACTIONS = {
  accept: ({ driver, professional }) =>
    professional.post(`/incoming-requests/${driver.requestId}/accept`),
  decline: ({ driver, professional }) =>
    professional.post(`/incoming-requests/${driver.requestId}/decline`),
  async hire({ driver, professional }) {
    const { rows: offers } = await server.pool.query(
      "select id from offers where request_id = $1 and professional_id = $2",
      [driver.requestId, professional.id],
    );
    return driver.post(`/requests/${driver.requestId}/hire`, { offerId: offers[0]?.id });
  },
  async advanceJob({ driver, professional }) {
    const request = await getRequest(server.context, driver.requestId);
    const status = JOB_STAGES[JOB_STAGES.findIndex((stage) => stage === request.status) + 1];
    return professional.post(`/jobs/${request.id}/status`, { status, paymentMethod: "cash" });
  },
  cancelJob: ({ driver, professional }) => professional.post(`/jobs/${driver.requestId}/cancel`),
  cancelRequest: ({ driver }) => driver.post(`/requests/${driver.requestId}/cancel`),
  async createRequest({ driver }) {
    const response = await postRequest(driver, { vehicleId: driver.vehicleId });
    if (response.ok) driver.requestId = response.body.id;
    return response;
  },
  retry: ({ driver }) => driver.post(`/requests/${driver.requestId}/retry`, { radiusKm: 30 }),
  /** Moves one deadline and not the clock, so that the other searches and the pings stay current. */
  async expire({ driver }) {
    await server.pool.query("update requests set search_expires_at = $1 where id = $2", [
      server.clock.now(),
      driver.requestId,
    ]);
    await expireSearchesHandler.handle(server.context, {});
  },
  async rematch({ driver: { requestId } }) {
    const { searchNumber } = await getRequest(server.context, requestId);
    await advanceSearchHandler.handle(server.context, { requestId, searchNumber });
  },
  ping: ({ professional }) => professional.post("/me/pings", professional.position),
  goOffline: ({ professional }) => professional.put("/me/presence", { isOnline: false }),
  goOnline: ({ professional }) =>
    professional.put("/me/presence", { isOnline: true, position: professional.position }),
  suspend: ({ reviewer, user }) => reviewer.post(`/review/users/${user.id}/suspend`, REASON),
  reinstate: ({ reviewer, user }) => reviewer.post(`/review/users/${user.id}/reinstate`, REASON),
  deleteAccount: ({ user }) => user.delete("/me"),
} satisfies Record<string, (actors: Actors) => Promise<Response | void>>;

export type ActionName = keyof typeof ACTIONS;
