import type pg from "pg";

// The tables of user data: these roots and every table that references one of them.
const USER_TABLES_QUERY = `
  with recursive tables(name) as (
    select unnest('{users, verification_codes, suspended_phones, rate_limits}'::regclass[])
    union
    select conrelid::regclass from pg_constraint join tables on confrelid = name
  )
  select name from tables`;

/** Returns the database to its state after the migrations. */
export async function resetDatabase(pool: pg.Pool) {
  const { rows: tables } = await pool.query(USER_TABLES_QUERY);
  // One statement satisfies the foreign keys in any order, and is much faster than TRUNCATE.
  const deletions = tables.map(({ name }) => `deleted_${name} as (delete from ${name})`);

  await pool.query(`
    with ${deletions.join(", ")} select;
    select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
    update coverage_areas set is_active = not is_active where is_active <> (state in ('SP', 'RJ', 'MG', 'PR'))`);
}
