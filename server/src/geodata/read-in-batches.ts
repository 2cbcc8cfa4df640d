import { type SQL, sql } from "drizzle-orm";
import type { Database } from "../core/database/client";

const BATCH_SIZE = 10_000;

/** Passes the rows of `query` to `handleBatch` through a cursor, which requires a transaction. */
export async function readInBatches<Row extends Record<string, unknown>>(
  transaction: Database,
  query: SQL,
  handleBatch: (rows: Row[]) => void | Promise<void>,
): Promise<void> {
  await transaction.execute(sql`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await transaction.execute(sql.raw(`fetch ${BATCH_SIZE} from batches`));
    if (rows.length === 0) break;
    // The caller declares the columns of its query, as with execute<Row>().
    await handleBatch(rows as Row[]);
  }
  await transaction.execute(sql`close batches`);
}
