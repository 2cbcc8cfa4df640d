import { randomUUID } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { definePreparedQuery, selectJsonRows } from "../core/database/prepared-query";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { hashToken } from "../core/hashing";
import { inviteProfessionals } from "../matching/invite-professionals";
import { findFirstMatches } from "../matching/match-request";
import {
  calculateSearchDeadline,
  REMATCH_INTERVAL_MS,
  scheduleSearch,
  SEARCH_RADII_KM,
} from "../matching/search";
import { lockUnsuspendedUser } from "../users/locking";
import { vehicleSnapshotSchema } from "../vehicles/schemas";
import { getVehicle } from "../vehicles/vehicles";
import { ActiveRequestError, type UnerasedRequest } from "./find-requests";
import type { RequestInput } from "./input-schemas";
import { planTow, resolvePickup } from "./itinerary";
import { requests, type TowRouteRow, towRoutes } from "./tables";
import { recordTransition } from "./transitions";

interface Submission {
  driverId: string;
  idempotencyKey: string;
  input: RequestInput;
}

interface NewRequest {
  request: UnerasedRequest;
  towRoute: TowRouteRow | null;
}

const selectSubmittedRequest = definePreparedQuery("select_submitted_request", (database) =>
  database
    .select({ id: requests.id, inputHash: requests.inputHash })
    .from(requests)
    .where(
      and(
        eq(requests.driverId, sql.placeholder("driverId")),
        eq(requests.idempotencyKey, sql.placeholder("idempotencyKey")),
      ),
    ),
);

const insertRequests = definePreparedQuery("insert_requests", (database) =>
  database.insert(requests).select(selectJsonRows(requests)).onConflictDoNothing(),
);

function hashInput(input: RequestInput): string {
  return hashToken(JSON.stringify(input));
}

async function findSubmittedRequestId(
  { database }: AppContext,
  { driverId, idempotencyKey, input }: Submission,
): Promise<string | undefined> {
  const [request] = await selectSubmittedRequest(database, { driverId, idempotencyKey });
  if (request && request.inputHash !== hashInput(input)) {
    throw new ApiError(
      "idempotency_key_reused",
      `Idempotency-Key belongs to request ${request.id}, which has a different body`,
    );
  }
  return request?.id;
}

async function buildNewRequest(
  context: AppContext,
  { driverId, idempotencyKey, input }: Submission,
): Promise<NewRequest> {
  const dropoff = input.service === "tow" ? input.dropoff : null;
  const [vehicle, pickup] = await Promise.all([
    getVehicle(context, driverId, input.vehicleId),
    resolvePickup(context, input.pickup),
  ]);
  const tow = dropoff ? await planTow(context, pickup, dropoff) : null;

  const now = context.clock.now();
  const request: UnerasedRequest = {
    id: randomUUID(),
    driverId,
    idempotencyKey,
    inputHash: hashInput(input),
    service: input.service,
    vehicleId: input.vehicleId,
    vehicle: vehicleSnapshotSchema.parse(vehicle),
    pickup,
    dropoff: tow?.dropoff ?? null,
    routeKm: tow?.route.distanceKm ?? null,
    rolls: input.service === "tow" ? (input.rolls ?? null) : null,
    wheelPosition: input.service === "tire" ? (input.wheelPosition ?? null) : null,
    notes: input.notes || null,
    status: "searching",
    version: 1,
    searchNumber: 1,
    searchRadiusKm: SEARCH_RADII_KM[0],
    searchExpiresAt: calculateSearchDeadline(now),
    professionalId: null,
    priceCents: null,
    cancelledBy: null,
    createdAt: now,
    statusChangedAt: now,
  };
  return { request, towRoute: tow && { ...tow, requestId: request.id } };
}

/** Returns false when the driver has an active request or has used the idempotency key. */
async function insertRequest(
  transaction: TransactionContext,
  { request, towRoute }: NewRequest,
): Promise<boolean> {
  const { database } = transaction;
  const { rowCount } = await insertRequests(database, { rows: JSON.stringify([request]) });
  if (rowCount === 0) return false;

  if (towRoute) await database.insert(towRoutes).values(towRoute);
  await recordTransition(transaction, request, {
    actor: { role: "driver", userId: request.driverId },
  });
  await scheduleSearch(transaction, request, REMATCH_INTERVAL_MS);
  return true;
}

/** Returns the request's id. A repeated submission returns the id of the first. */
export async function createRequest(context: AppContext, submission: Submission): Promise<string> {
  // A repetition succeeds even when the vehicle or the coverage has changed since.
  const earlierId = await findSubmittedRequestId(context, submission);
  if (earlierId) return earlierId;

  const newRequest = await buildNewRequest(context, submission);
  const matches = await findFirstMatches(context, newRequest.request);
  return runInTransaction(context, async (transaction) => {
    await lockUnsuspendedUser(transaction, submission.driverId);
    const isInserted = await insertRequest(transaction, newRequest);
    if (!isInserted) {
      const concurrentId = await findSubmittedRequestId(transaction, submission);
      if (concurrentId) return concurrentId;
      throw new ActiveRequestError(submission.driverId);
    }

    if (matches.length > 0) await inviteProfessionals(transaction, newRequest, matches);
    return newRequest.request.id;
  });
}
