import { type AnyColumn, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

/** The sort key of a row in a list ordered by time, then id. */
export interface Cursor {
  time: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorSchema = z
  .string()
  .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
  .transform((cursor): Cursor => {
    const separatorIndex = cursor.indexOf("_");
    return {
      time: new Date(Number(cursor.slice(0, separatorIndex))),
      id: cursor.slice(separatorIndex + 1),
    };
  });

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Selects the rows that follow `cursor` in a list ordered by (time, id) in `direction`. */
export function buildCursorCondition(
  cursor: Cursor | undefined,
  order: { time: AnyColumn; id: AnyColumn; direction: "asc" | "desc" },
): SQL | undefined {
  if (!cursor) return undefined;
  const operator = order.direction === "asc" ? sql`>` : sql`<`;
  return sql`(${order.time}, ${order.id}) ${operator} (${cursor.time}, ${cursor.id})`;
}

/** Builds a page from a query that selected up to `limit + 1` rows. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };

  const { time, id } = getCursor(lastItem);
  return { items, nextCursor: `${time.getTime()}_${id}` };
}
