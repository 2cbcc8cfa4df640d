import { and, arrayContains, eq, gte, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { toGeography } from "../core/database/columns";
import type { Service } from "../professionals/catalog";
import {
  priceRules,
  type ProfessionalProfileRow,
  professionalProfiles,
} from "../professionals/tables";
import { presences } from "../tracking/tables";
import type { VehicleClass } from "../vehicles/vehicle-classes";
import { getPresenceCutoff, isAvailable } from "./availability";
import type { Rates } from "./quotes";

export interface MatchCriteria {
  pickup: Coordinates;
  radiusKm: number;
  service: Service;
  vehicleClass: VehicleClass;
  limit: number;
  /** A further condition on `presences`. */
  condition?: SQL;
}

export interface Candidate {
  profile: ProfessionalProfileRow;
  rates: Rates;
  position: Coordinates;
}

/** Lists the eligible professionals within the radius, nearest in a straight line first. */
export function findNearestProfessionals(
  { database, clock }: Pick<AppContext, "database" | "clock">,
  { pickup, radiusKm, service, vehicleClass, limit, condition }: MatchCriteria,
): Promise<Candidate[]> {
  const origin = toGeography(pickup);
  return database
    .select({
      profile: professionalProfiles,
      rates: priceRules,
      position: sql`${presences.position}`.mapWith(presences.position),
    })
    .from(presences)
    .innerJoin(professionalProfiles, eq(professionalProfiles.userId, presences.professionalId))
    .innerJoin(
      priceRules,
      and(eq(priceRules.professionalId, presences.professionalId), eq(priceRules.service, service)),
    )
    .where(
      and(
        isAvailable,
        gte(presences.lastSeenAt, getPresenceCutoff(clock.now())),
        sql`ST_DWithin(${presences.position}, ${origin}, ${radiusKm * 1000}, false)`,
        arrayContains(professionalProfiles.services, [service]),
        arrayContains(professionalProfiles.classes, [vehicleClass]),
        condition,
      ),
    )
    .orderBy(sql`${presences.position} <-> ${origin}`)
    .limit(limit);
}
