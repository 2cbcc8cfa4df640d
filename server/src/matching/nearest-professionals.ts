import { and, eq, gte, type SQL, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Coordinates } from "../core/coordinates";
import { definePreparedQuery, type PreparedQueryFunction } from "../core/database/prepared-query";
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

export interface CandidateScope {
  mode: "only" | "except";
  professionalIds: string[];
}

export interface MatchCriteria {
  pickup: Coordinates;
  radiusKm: number;
  service: Service;
  vehicleClass: VehicleClass;
  limit: number;
  scope: CandidateScope;
}

export interface Candidate {
  profile: ProfessionalProfileRow;
  rates: Rates;
  position: Coordinates;
}

const pickup = sql`ST_Point(${sql.placeholder("lng")}, ${sql.placeholder("lat")})::geography`;
const distanceM = sql`${presences.position} <-> ${pickup}`;
const radiusM = sql.placeholder("radiusM");
const isListed = sql`${presences.professionalId} = any(${sql.placeholder("professionalIds")})`;
const isRuleForService = and(
  eq(priceRules.professionalId, professionalProfiles.userId),
  eq(priceRules.service, sql.placeholder("service")),
);

// As a join or EXISTS, this makes PostgreSQL read and sort everyone within the radius. As a scalar
// subquery it filters the nearest-neighbour scan, which stops at the limit.
const isEligible = sql`(
  select true from ${professionalProfiles} join ${priceRules} on ${isRuleForService}
  where ${professionalProfiles.userId} = ${presences.professionalId}
    and ${sql.placeholder("service")} = any(${professionalProfiles.services})
    and ${sql.placeholder("vehicleClass")} = any(${professionalProfiles.classes})
    and ${isAvailable})`;

function defineNearestQuery(name: string, scopeCondition: SQL): PreparedQueryFunction<Candidate[]> {
  return definePreparedQuery(name, (database) => {
    const isRecentlySeen = gte(presences.lastSeenAt, sql.placeholder("presenceCutoff"));
    const nearest = database
      .select({
        id: presences.professionalId,
        position: presences.position,
        distanceM: distanceM.as("distance_m"),
      })
      .from(presences)
      .where(and(presences.isOnline, isRecentlySeen, scopeCondition, isEligible))
      .orderBy((fields) => fields.distanceM)
      .limit(sql.placeholder("limit"))
      .as("nearest");
    return database
      .select({
        profile: professionalProfiles,
        rates: priceRules,
        position: sql`${nearest.position}`.mapWith(presences.position),
      })
      .from(nearest)
      .innerJoin(professionalProfiles, eq(professionalProfiles.userId, nearest.id))
      .innerJoin(priceRules, isRuleForService)
      .orderBy(nearest.distanceM);
  });
}

// Only ST_DWithin can use the spatial index; a few listed ids are faster by primary key.
const QUERY_BY_SCOPE_MODE = {
  only: defineNearestQuery(
    "select_nearest_listed",
    sql`${isListed} and ${distanceM} <= ${radiusM}`,
  ),
  except: defineNearestQuery(
    "select_nearest_unlisted",
    sql`not ${isListed} and ST_DWithin(${presences.position}, ${pickup}, ${radiusM}, false)`,
  ),
};

/** Lists the eligible professionals within the radius, nearest in a straight line first. */
export function findNearestProfessionals(
  { database, clock }: Pick<AppContext, "database" | "clock">,
  criteria: MatchCriteria,
): Promise<Candidate[]> {
  return QUERY_BY_SCOPE_MODE[criteria.scope.mode](database, {
    ...criteria.pickup,
    radiusM: criteria.radiusKm * 1000,
    service: criteria.service,
    vehicleClass: criteria.vehicleClass,
    professionalIds: criteria.scope.professionalIds,
    presenceCutoff: getPresenceCutoff(clock.now()),
    limit: criteria.limit,
  });
}
