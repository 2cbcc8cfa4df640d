import { getTableColumns, type SQL, sql, type Table } from "drizzle-orm";
import type { Database } from "./client";

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

export type PreparedQueryFunction<Result> = (
  database: Database,
  values: PlaceholderValues,
) => Promise<Result>;

/**
 * For a frequent query: Drizzle builds its SQL, and PostgreSQL parses it, once a connection rather
 * than on every call. `name` must be unique in the server.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (database: Database) => { prepare(name: string): PreparedQuery<Result> },
): PreparedQueryFunction<Result> {
  // A prepared query runs on the session that built it: the pool, or a transaction's connection.
  const queryBySession = new WeakMap<object, PreparedQuery<Result>>();

  return (database, values) => {
    const { session } = database._;
    const query = queryBySession.get(session) ?? buildQuery(database).prepare(name);
    queryBySession.set(session, query);
    return query.execute(values);
  };
}

/** The values of a prepared UPDATE: each column takes the placeholder of its own name. */
export function createPlaceholders(columnNames: readonly string[]): Record<string, SQL> {
  return Object.fromEntries(columnNames.map((name) => [name, sql`${sql.placeholder(name)}`]));
}

/** The source of a prepared INSERT: the placeholder `rows` is a JSON array of complete `table` rows. */
export function selectJsonRows(table: Table): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder("rows")}) as input(${sql.join(definitions, sql`, `)})`;
}
