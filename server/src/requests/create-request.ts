import { and, eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { hashToken } from "../core/hashing";
import { matchRequest } from "../matching/match-request";
import {
  calculateSearchDeadline,
  REMATCH_INTERVAL_MS,
  scheduleSearch,
  SEARCH_RADII_KM,
} from "../matching/search";
import { lockUnsuspendedUser } from "../users/locking";
import { type VehicleSnapshot, vehicleSnapshotSchema } from "../vehicles/schemas";
import { getVehicle } from "../vehicles/vehicles";
import { ActiveRequestError } from "./find-requests";
import type { RequestInput } from "./input-schemas";
import { planTow, resolvePickup, type TowPlan } from "./itinerary";
import type { RequestLocation } from "./locations";
import { type RequestRow, requests, towRoutes } from "./tables";
import { recordTransition } from "./transitions";

interface Submission {
  driverId: string;
  idempotencyKey: string;
  input: RequestInput;
}

interface ResolvedDetails {
  vehicle: VehicleSnapshot;
  pickup: RequestLocation;
  tow: TowPlan | null;
}

function hashInput(input: RequestInput): string {
  return hashToken(JSON.stringify(input));
}

async function findSubmittedRequest(
  { database }: AppContext,
  { driverId, idempotencyKey, input }: Submission,
): Promise<RequestRow | undefined> {
  const [request] = await database
    .select()
    .from(requests)
    .where(and(eq(requests.driverId, driverId), eq(requests.idempotencyKey, idempotencyKey)));
  if (request && request.inputHash !== hashInput(input)) {
    throw new ApiError(
      "idempotency_key_reused",
      `Idempotency-Key belongs to request ${request.id}, which has a different body`,
    );
  }
  return request;
}

async function resolveDetails(
  context: AppContext,
  { driverId, input }: Submission,
): Promise<ResolvedDetails> {
  const dropoff = input.service === "tow" ? input.dropoff : null;
  const [vehicle, pickup] = await Promise.all([
    getVehicle(context, driverId, input.vehicleId),
    resolvePickup(context, input.pickup),
  ]);
  const tow = dropoff ? await planTow(context, pickup, dropoff) : null;
  return { vehicle: vehicleSnapshotSchema.parse(vehicle), pickup, tow };
}

/** Inserts nothing when the driver has an active request or has used the idempotency key. */
async function insertRequest(
  transaction: TransactionContext,
  { driverId, idempotencyKey, input }: Submission,
  { vehicle, pickup, tow }: ResolvedDetails,
): Promise<RequestRow | undefined> {
  const { database, clock } = transaction;
  const now = clock.now();
  const [request] = await database
    .insert(requests)
    .values({
      driverId,
      idempotencyKey,
      inputHash: hashInput(input),
      service: input.service,
      vehicleId: input.vehicleId,
      vehicle,
      pickup,
      dropoff: tow?.dropoff,
      routeKm: tow?.route.distanceKm,
      rolls: input.service === "tow" ? input.rolls : null,
      wheelPosition: input.service === "tire" ? input.wheelPosition : null,
      notes: input.notes || null,
      status: "searching",
      searchRadiusKm: SEARCH_RADII_KM[0],
      searchExpiresAt: calculateSearchDeadline(now),
      createdAt: now,
      statusChangedAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!request) return undefined;

  if (tow) await database.insert(towRoutes).values({ ...tow, requestId: request.id });
  await recordTransition(transaction, request, { actor: { role: "driver", userId: driverId } });
  await scheduleSearch(transaction, request, REMATCH_INTERVAL_MS);
  return request;
}

/** Returns the request's id. A repeated submission returns the id of the first. */
export async function createRequest(context: AppContext, submission: Submission): Promise<string> {
  // A repetition succeeds even when the vehicle or the coverage has changed since.
  const earlierRequest = await findSubmittedRequest(context, submission);
  if (earlierRequest) return earlierRequest.id;

  const details = await resolveDetails(context, submission);
  const request = await runInTransaction(context, async (transaction) => {
    await lockUnsuspendedUser(transaction, submission.driverId);
    return insertRequest(transaction, submission, details);
  });
  if (!request) {
    const concurrentRequest = await findSubmittedRequest(context, submission);
    if (concurrentRequest) return concurrentRequest.id;
    throw new ActiveRequestError(submission.driverId);
  }

  await matchRequest(context, request);
  return request.id;
}
