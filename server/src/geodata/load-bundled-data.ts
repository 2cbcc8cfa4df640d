import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import type { Database } from "../core/database/client";
import { DATA_DIRECTORY } from "../core/paths";
import { coverageAreas } from "../coverage/tables";

const LAUNCH_STATES = ["SP", "RJ", "MG", "PR"];

/** Loads the municipalities into an empty database. Existing rows and their toggles are kept. */
export async function loadBundledData(database: Database): Promise<void> {
  if ((await database.$count(coverageAreas)) > 0) return;

  const geoJson = await readFile(join(DATA_DIRECTORY, "municipalities.geojson"), "utf8");
  await database.execute(sql`
    insert into ${coverageAreas} (ibge_code, city, state, is_active, seat, polygon)
    select properties->>'ibgeCode', properties->>'name', properties->>'state',
      properties->>'state' in ${LAUNCH_STATES},
      ST_Point((properties->>'seatLng')::float, (properties->>'seatLat')::float, 4326),
      ST_GeomFromGeoJSON(geometry)
    from jsonb_to_recordset(${geoJson}::jsonb->'features') as feature(properties jsonb, geometry jsonb)`);
}
