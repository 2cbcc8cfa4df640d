import { randomUUID } from "node:crypto";
import type { AppContext } from "../../src/context";
import { addMilliseconds, MINUTE_MS } from "../../src/core/clock";
import { calculateEtaMinutes, calculatePrice, type Rates } from "../../src/matching/quotes";
import { calculateSearchDeadline, SEARCH_RADII_KM } from "../../src/matching/search";
import { invitations } from "../../src/matching/tables";
import { offers } from "../../src/offers/tables";
import type { PaymentMethod } from "../../src/payments/schemas";
import { paymentRecords } from "../../src/payments/tables";
import type { Service } from "../../src/professionals/catalog";
import type { RatingInput } from "../../src/ratings/schemas";
import { ratings } from "../../src/ratings/tables";
import type { RequestLocation } from "../../src/requests/locations";
import { requests, requestTransitions, towRoutes } from "../../src/requests/tables";
import type { VehicleSnapshot } from "../../src/vehicles/schemas";

const APPROACH_KM = 7.4;
const JOB_DURATION_MINUTES = 48;
const TIMELINE = [
  { status: "searching", actorRole: "driver", minute: 0 },
  { status: "hired", actorRole: "driver", minute: 1 },
  { status: "en_route", actorRole: "professional", minute: 2 },
  { status: "arrived", actorRole: "professional", minute: 14 },
  { status: "in_service", actorRole: "professional", minute: 18 },
  { status: "completed", actorRole: "professional", minute: JOB_DURATION_MINUTES },
] as const;

export interface PastJob {
  driverId: string;
  vehicle: VehicleSnapshot;
  professionalId: string;
  rates: Rates;
  service: Service;
  pickup: RequestLocation;
  dropoff: RequestLocation | null;
  method: PaymentMethod;
  rating: RatingInput;
  completedAt: Date;
}

/** Inserts every row that a completed and rated job leaves behind. */
export async function insertPastJob(
  { database, routeCalculator }: AppContext,
  job: PastJob,
): Promise<void> {
  const { driverId, professionalId, method, completedAt } = job;
  const requestId = randomUUID();
  const createdAt = addMilliseconds(completedAt, -JOB_DURATION_MINUTES * MINUTE_MS);
  const route = job.dropoff && (await routeCalculator.calculateRoute(job.pickup, job.dropoff));
  const routeKm = route?.distanceKm ?? null;
  const price = calculatePrice(job.rates, job.vehicle.class, routeKm);
  const quote = { ...price, requestId, professionalId, distanceKm: APPROACH_KM };

  await database.insert(requests).values({
    ...job,
    id: requestId,
    idempotencyKey: requestId,
    routeKm,
    rolls: route && true,
    status: "completed",
    version: TIMELINE.length,
    searchRadiusKm: SEARCH_RADII_KM[0],
    searchExpiresAt: calculateSearchDeadline(createdAt),
    priceCents: price.priceCents,
    createdAt,
    statusChangedAt: completedAt,
  });
  if (route) await database.insert(towRoutes).values({ requestId, route, approximateGeometry: [] });
  await database.insert(requestTransitions).values(
    TIMELINE.map(({ status, actorRole, minute }, index) => ({
      requestId,
      version: index + 1,
      status,
      actorRole,
      actorId: actorRole === "driver" ? driverId : professionalId,
      at: addMilliseconds(createdAt, minute * MINUTE_MS),
    })),
  );
  await database.insert(invitations).values({
    ...quote,
    searchNumber: 1,
    status: "accepted",
    notifiedAt: createdAt,
    expiresAt: addMilliseconds(createdAt, MINUTE_MS),
  });
  await database.insert(offers).values({
    ...quote,
    status: "hired",
    etaMin: calculateEtaMinutes(APPROACH_KM),
    acceptsCard: method === "debit" || method === "credit",
    acceptsPix: method === "pix",
    isInstant: false,
    createdAt,
  });
  await database.insert(paymentRecords).values({
    requestId,
    professionalId,
    method,
    amountCents: price.priceCents,
    recordedAt: completedAt,
  });
  await database.insert(ratings).values({
    ...job.rating,
    requestId,
    professionalId,
    authorId: driverId,
    createdAt: completedAt,
  });
}
