import { sql } from "drizzle-orm";
import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { ROLES } from "../core/access";
import { timestamptz } from "../core/database/columns";
import { LOCALES } from "../core/validation/common-schemas";
import { buildSearchText } from "./search-text";

export const roleEnum = pgEnum("role", ROLES);
export const localeEnum = pgEnum("locale", LOCALES);

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** E.164. Null once deletion is requested, so the number can start a new account. */
    phone: text().unique("users_phone_unique"),
    role: roleEnum(),
    name: text(),
    cpf: text(),
    locale: localeEnum().notNull().default("pt-BR"),
    /** The only record of a suspension: null when the user is not suspended. */
    suspensionReason: text(),
    createdAt: timestamptz().notNull(),
    deletionRequestedAt: timestamptz(),
    searchText: text().generatedAlwaysAs(
      buildSearchText(
        sql`coalesce(name, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(cpf, '')`,
      ),
    ),
  },
  (table) => [
    index("users_search_index").using("gin", table.searchText.op("gin_trgm_ops")),
    index("users_creation_index").on(table.createdAt, table.id),
    index("users_cpf_index").on(table.cpf),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** Keeps a suspension in force after its account is deleted. */
export const suspendedPhones = pgTable("suspended_phones", {
  /** hashWithSecret of the E.164 number. */
  phoneHash: text().primaryKey(),
});
