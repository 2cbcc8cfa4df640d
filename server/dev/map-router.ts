import { type SQL, sql } from "drizzle-orm";
import { Router } from "express";
import { z } from "zod";
import { type Database, getSingleRow } from "../src/core/database/client";
import { parseInput } from "../src/core/validation/parse-input";
import { coverageAreas } from "../src/coverage/tables";
import { coordinatesQuerySchema } from "../src/geocoding/schemas";
import { places } from "../src/geocoding/tables";
import { highways, landAreas, roads } from "../src/geodata/tables";

// A layer is drawn while the longer side of the box is within its span.
const MINOR_ROAD_MAX_SPAN_DEGREES = 0.15;
const MAJOR_ROAD_MAX_SPAN_DEGREES = 1;
const DISTRICT_MAX_SPAN_DEGREES = 0.5;
const BOUNDARY_MAX_SPAN_DEGREES = 5;
const MAX_ROAD_COUNT = 8000;
const MAX_LABEL_COUNT = 60;
const RESOLUTION_PIXELS = 2000;

const { lat, lng } = coordinatesQuerySchema.shape;
const boxSchema = z.object({ west: lng, south: lat, east: lng, north: lat });

function selectRoads(box: SQL, spanDegrees: number): SQL {
  // A bundled highway is up to kilometres off, so a street-level view shows only imported roads.
  return sql`
    with imported as (
      (select level::text, line from ${roads}
        where ${spanDegrees <= MAJOR_ROAD_MAX_SPAN_DEGREES} and level = 'major' and line && ${box}
        limit ${MAX_ROAD_COUNT})
      union all
      (select level::text, line from ${roads}
        where ${spanDegrees <= MINOR_ROAD_MAX_SPAN_DEGREES} and level = 'minor' and line && ${box}
        order by line <-> ST_Centroid(${box}) limit ${MAX_ROAD_COUNT})
    ), visible as (
      select * from imported
      union all
      select 'major', line from ${highways}
      where line && ${box} and not exists (select from imported where level = 'minor')
    )
    select level,
      ST_AsGeoJSON(ST_Simplify(line, ${spanDegrees / RESOLUTION_PIXELS}, true), 5)::json->'coordinates' as coordinates
    from visible`;
}

function selectLabels(box: SQL, spanDegrees: number): SQL {
  return sql`
    select name, kind, ST_Y(location::geometry) as lat, ST_X(location::geometry) as lng
    from ${places}
    where kind in ('city', 'district') and (kind = 'city' or ${spanDegrees <= DISTRICT_MAX_SPAN_DEGREES})
      and location::geometry && ${box}
    order by kind, location::geometry <-> ST_Centroid(${box}) limit ${MAX_LABEL_COUNT}`;
}

/** Serves the geography that the browser preview's map draws in place of tiles. */
export function createMapRouter(database: Database): Router {
  return Router().get("/dev/map", async (request, response) => {
    const { west, south, east, north } = parseInput(boxSchema, request.query);
    const box = sql`ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
    const spanDegrees = Math.max(Math.abs(east - west), Math.abs(north - south));

    const { rows } = await database.execute(sql`select
      (select ST_AsGeoJSON(ST_CollectionExtract(ST_Collect(ST_ClipByBox2D(polygon, ${box})), 3), 5)::json
        from ${landAreas} where ST_Intersects(polygon, ${box})) as land,
      (select ST_AsGeoJSON(ST_CollectionExtract(ST_Collect(ST_ClipByBox2D(ST_Boundary(polygon), ${box})), 2), 5)::json
        from ${coverageAreas}
        where ${spanDegrees <= BOUNDARY_MAX_SPAN_DEGREES} and polygon && ${box}
          and ST_Intersects(ST_Boundary(polygon), ${box})) as boundaries,
      (select coalesce(json_agg(road), '[]') from (${selectRoads(box, spanDegrees)}) road) as roads,
      (select coalesce(json_agg(label), '[]') from (${selectLabels(box, spanDegrees)}) label) as labels`);
    response.json(getSingleRow(rows));
  });
}
