import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { coverageAreas } from "../coverage/tables";
import { buildSearchText } from "../users/search-text";
import { users } from "../users/tables";
import { vehicleClassEnum } from "../vehicles/tables";
import { SERVICES, TRUCK_TYPES } from "./catalog";

export const serviceEnum = pgEnum("service", SERVICES);
export const truckTypeEnum = pgEnum("truck_type", TRUCK_TYPES);
/** The API's fourth status, `suspended`, is derived from users.suspensionReason. */
export const applicationStatusEnum = pgEnum("application_status", [
  "pending",
  "approved",
  "rejected",
]);

/** Erasure deletes this row, so job history references users.id and joins it with LEFT JOIN. */
export const professionalProfiles = pgTable(
  "professional_profiles",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    legalName: text().notNull(),
    /** CPF or CNPJ. */
    taxId: text().notNull(),
    truckType: truckTypeEnum().notNull(),
    truckPlate: text().notNull(),
    baseCityIbgeCode: text()
      .notNull()
      .references(() => coverageAreas.ibgeCode),
    services: serviceEnum().array().notNull(),
    classes: vehicleClassEnum().array().notNull(),
    status: applicationStatusEnum().notNull(),
    rejectReason: text(),
    submittedAt: timestamptz().notNull(),
    /** Increases with each edit of the application. A decision names the version that it is about. */
    version: integer().notNull().default(1),
    acceptsCard: boolean().notNull().default(false),
    pixKey: text(),
    isInstantQuoteEnabled: boolean().notNull().default(false),
    instantQuoteMaxPickupKm: integer().notNull().default(15),
    instantQuoteMaxTowKm: integer().notNull().default(50),
    ratingAverage: doublePrecision(),
    ratingCount: integer().notNull().default(0),
    searchText: text().generatedAlwaysAs(buildSearchText(sql`legal_name || ' ' || tax_id`)),
  },
  (table) => [
    index("professional_profiles_search_index").using("gin", table.searchText.op("gin_trgm_ops")),
    index("professional_profiles_queue_index")
      .on(table.submittedAt, table.userId)
      .where(sql`status = 'pending'`),
    index("professional_profiles_tax_id_index").on(table.taxId),
    index("professional_profiles_truck_plate_index").on(table.truckPlate),
    index("professional_profiles_base_city_index").on(table.baseCityIbgeCode),
  ],
);

export type ProfessionalProfileRow = typeof professionalProfiles.$inferSelect;

export const priceRules = pgTable(
  "price_rules",
  {
    id: uuid().primaryKey().defaultRandom(),
    professionalId: uuid()
      .notNull()
      .references(() => professionalProfiles.userId, { onDelete: "cascade" }),
    service: serviceEnum().notNull(),
    baseFeeCents: integer().notNull(),
    perKmCents: integer().notNull(),
    heavySurchargeCents: integer().notNull(),
  },
  (table) => [unique("price_rules_one_per_service").on(table.professionalId, table.service)],
);

export type PriceRuleRow = typeof priceRules.$inferSelect;
