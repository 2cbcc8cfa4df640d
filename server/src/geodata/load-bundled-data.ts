import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../core/database/client";
import { DATA_DIRECTORY } from "../core/paths";
import { coverageAreas } from "../coverage/tables";
import { insertPlaces, type PlaceInput, rebuildSearchTerms } from "../geocoding/search-index";
import { normalizeName } from "./normalize-name";
import { highways, landAreas } from "./tables";

const LAUNCH_STATES = ["SP", "RJ", "MG", "PR"];

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      properties: z.looseObject({ name: z.string().default("") }),
      geometry: z.unknown(),
    }),
  ),
});

/** Returns a FROM item with one row a feature: properties, normalized_name and geometry. */
async function readFeatures(fileName: string): Promise<SQL> {
  const geoJson = await readFile(join(DATA_DIRECTORY, fileName), "utf8");
  const features = featureCollectionSchema.parse(JSON.parse(geoJson)).features.map((feature) => ({
    ...feature,
    normalized_name: normalizeName(feature.properties.name),
  }));
  return sql`json_to_recordset(${JSON.stringify(features)})
    as feature(properties jsonb, normalized_name text, geometry text)`;
}

async function loadMunicipalities(database: Database): Promise<void> {
  await database.execute(sql`
    insert into ${coverageAreas} (ibge_code, city, normalized_city, state, is_active, seat, polygon)
    select properties->>'ibgeCode', properties->>'name', normalized_name, properties->>'state',
      properties->>'state' in ${LAUNCH_STATES},
      ST_Point((properties->>'seatLng')::float, (properties->>'seatLat')::float, 4326),
      ST_GeomFromGeoJSON(geometry)
    from ${await readFeatures("municipalities.geojson")}`);
}

async function loadPlaces(database: Database): Promise<void> {
  const { rows } = await database.execute<PlaceInput>(sql`
    select row_number() over ()::int as id, kind, name, null as district, ibge_code as "ibgeCode",
      city, state, ST_Y(location) as lat, ST_X(location) as lng
    from (
      select 'city' as kind, city as name, ibge_code, seat::geometry as location from ${coverageAreas}
      union all
      select 'district', properties->>'name', properties->>'ibgeCode', ST_GeomFromGeoJSON(geometry)
      from ${await readFeatures("districts.geojson")}
    ) place join ${coverageAreas} using (ibge_code)`);
  await insertPlaces(database, rows, { isImported: false });
  await rebuildSearchTerms(database);
}

/** Loads the bundled geography into an empty database. Existing rows and their toggles are kept. */
export async function loadBundledData(database: Database): Promise<void> {
  if ((await database.$count(coverageAreas)) > 0) return;

  await database.transaction(async (transaction) => {
    await loadMunicipalities(transaction);
    await loadPlaces(transaction);
    await transaction.execute(sql`insert into ${highways}
      select ST_GeomFromGeoJSON(geometry) from ${await readFeatures("highways.geojson")}`);
    await transaction.execute(sql`insert into ${landAreas}
      select (ST_Dump(ST_GeomFromGeoJSON(geometry))).geom from ${await readFeatures("land.geojson")}`);
    await transaction.execute(sql`analyze coverage_areas, places, search_terms`);
  });
}
