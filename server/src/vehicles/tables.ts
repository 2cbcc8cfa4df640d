import { index, integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../core/database/columns";
import { users } from "../users/tables";
import { VEHICLE_CLASSES } from "./vehicle-classes";

export const vehicleClassEnum = pgEnum("vehicle_class", VEHICLE_CLASSES);

export const vehicles = pgTable(
  "vehicles",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    class: vehicleClassEnum().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    plate: text(),
    colour: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index("vehicles_owner_index").on(table.ownerId)],
);

export type VehicleRow = typeof vehicles.$inferSelect;
