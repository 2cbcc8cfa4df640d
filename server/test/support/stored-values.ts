import { readFile } from "node:fs/promises";
import { listStoredFiles } from "./documents";
import { server } from "./test-server";

/** Every table in the catalog, the job queue included, except those of PostgreSQL and PostGIS. */
async function readTables() {
  const { rows } = await server.pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') and tablename <> 'spatial_ref_sys'`);
  return Promise.all(
    rows.map(async ({ name }) => {
      const result = await server.pool.query(
        `select string_agg(record::text, ' ') as content from ${name} record`,
      );
      return { name, content: String(result.rows[0].content) };
    }),
  );
}

async function readStoredFiles() {
  const filePaths = await listStoredFiles();
  return Promise.all(
    filePaths.map(async (name) => ({ name, content: await readFile(name, "utf8") })),
  );
}

/** Returns each of `values` that occurs in a table or a stored file, with where it occurs. */
export async function findStoredValues(values: string[]) {
  const sources = [...(await readTables()), ...(await readStoredFiles())].map(
    ({ name, content }) => ({ name, content: content.toLowerCase() }),
  );
  return values
    .map((value) => ({
      value,
      locations: sources
        .filter(({ content }) => content.includes(value.toLowerCase()))
        .map(({ name }) => name),
    }))
    .filter(({ locations }) => locations.length > 0);
}
