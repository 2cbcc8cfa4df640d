import { type AnyColumn, inArray, type SQL, sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { ROLES } from "../core/access";
import { timestamptz } from "../core/database/columns";
import { serviceEnum } from "../professionals/tables";
import type { RoadRoute } from "../routing/route-calculator";
import { roleEnum, users } from "../users/tables";
import type { VehicleSnapshot } from "../vehicles/schemas";
import type { RequestLocation } from "./locations";
import {
  ACTIVE_JOB_STATUSES,
  ACTIVE_REQUEST_STATUSES,
  REQUEST_STATUSES,
  type RequestStatus,
} from "./state-machine";

export const requestStatusEnum = pgEnum("request_status", REQUEST_STATUSES);
export const actorRoleEnum = pgEnum("actor_role", [...ROLES, "system"]);
export const wheelPositionEnum = pgEnum("wheel_position", [
  "front_left",
  "front_right",
  "rear_left",
  "rear_right",
  "front",
  "rear",
]);

/** Inlines `statuses`, because a partial index accepts and matches only literals. */
function matchStatuses(column: AnyColumn, statuses: RequestStatus[]): SQL {
  return inArray(column, statuses).inlineParams();
}

export const requests = pgTable(
  "requests",
  {
    id: uuid().primaryKey().defaultRandom(),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    idempotencyKey: text().notNull(),
    service: serviceEnum().notNull(),
    routeKm: doublePrecision(),
    rolls: boolean(),
    wheelPosition: wheelPositionEnum(),

    // The erasure of the driver's account sets this group to null.
    inputHash: text(),
    /** No foreign key: the vehicle may be deleted, and `vehicle` keeps its attributes. */
    vehicleId: uuid(),
    vehicle: jsonb().$type<VehicleSnapshot>(),
    pickup: jsonb().$type<RequestLocation>(),
    dropoff: jsonb().$type<RequestLocation>(),
    notes: text(),

    status: requestStatusEnum().notNull(),
    /** The number of transitions so far, the creation included. */
    version: integer().notNull().default(1),
    /** Increases when the driver retries and when the hired professional cancels. */
    searchNumber: integer().notNull().default(1),
    searchRadiusKm: integer().notNull(),
    searchExpiresAt: timestamptz().notNull(),
    /** With `id`, it identifies the hired offer. */
    professionalId: uuid().references(() => users.id),
    priceCents: integer(),
    cancelledBy: roleEnum(),
    createdAt: timestamptz().notNull(),
    statusChangedAt: timestamptz().notNull(),
  },
  (table) => [
    uniqueIndex("requests_one_active_per_driver")
      .on(table.driverId)
      .where(matchStatuses(table.status, ACTIVE_REQUEST_STATUSES)),
    uniqueIndex("requests_one_active_per_professional")
      .on(table.professionalId)
      .where(matchStatuses(table.status, ACTIVE_JOB_STATUSES)),
    unique("requests_idempotency_key_unique").on(table.driverId, table.idempotencyKey),
    index("requests_driver_history_index").on(table.driverId, table.createdAt, table.id),
    index("requests_professional_history_index").on(
      table.professionalId,
      table.statusChangedAt,
      table.id,
    ),
    index("requests_search_deadline_index")
      .on(table.searchExpiresAt)
      .where(matchStatuses(table.status, ["searching"])),
    check(
      "requests_professional_matches_status",
      sql`${table.status} = 'cancelled' or (${table.professionalId} is null) = (${table.status} in ('searching', 'expired'))`,
    ),
    check(
      "requests_hire_has_price",
      sql`(${table.professionalId} is null) = (${table.priceCents} is null)`,
    ),
  ],
);

export type RequestRow = typeof requests.$inferSelect;

export const isActiveRequest = matchStatuses(requests.status, ACTIVE_REQUEST_STATUSES);
export const isActiveJob = matchStatuses(requests.status, ACTIVE_JOB_STATUSES);

/** The timeline of a request. */
export const requestTransitions = pgTable(
  "request_transitions",
  {
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    /** The request's version after this transition. */
    version: integer().notNull(),
    status: requestStatusEnum().notNull(),
    actorRole: actorRoleEnum().notNull(),
    actorId: uuid().references(() => users.id),
    reason: text(),
    at: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.version] }),
    index("request_transitions_actor_index").on(table.actorId, table.status),
  ],
);

/** Separate from `requests`, so that a transition does not read the geometry. */
export const towRoutes = pgTable("tow_routes", {
  requestId: uuid()
    .primaryKey()
    .references(() => requests.id),
  route: jsonb().$type<RoadRoute>().notNull(),
  /** Drawn between the snapped points, for professionals who are not hired. */
  approximateGeometry: jsonb().$type<RoadRoute["geometry"]>().notNull(),
});

export type TowRouteRow = typeof towRoutes.$inferSelect;
