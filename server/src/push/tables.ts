import { pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { sessions } from "../auth/tables";
import { PUSH_PLATFORMS } from "./schemas";

export const pushPlatformEnum = pgEnum("push_platform", PUSH_PLATFORMS);

/** A token belongs to a user through a session, so whatever deletes the session deletes the token. */
export const pushTokens = pgTable("push_tokens", {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique("push_tokens_one_per_session")
    .references(() => sessions.id, { onDelete: "cascade" }),
  platform: pushPlatformEnum().notNull(),
});
