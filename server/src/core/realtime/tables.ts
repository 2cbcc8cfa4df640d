import { bigserial, customType, pgTable } from "drizzle-orm/pg-core";
import { timestamptz } from "../database/columns";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** The Socket.IO adapter passes a message that exceeds NOTIFY's 8,000 bytes through this table. */
export const socketAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: timestamptz().notNull().defaultNow(),
  payload: bytea().notNull(),
});
