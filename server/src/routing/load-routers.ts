import { max, type SQL, sql } from "drizzle-orm";
import type { Coordinates } from "../core/coordinates";
import { type Database, getSingleRow } from "../core/database/client";
import { places } from "../geocoding/tables";
import { readInBatches } from "../geodata/read-in-batches";
import { highways, landAreas, osmImports, roads } from "../geodata/tables";
import { buildEstimateNetwork } from "./estimate/estimate-network";
import { EstimateRouter } from "./estimate/estimate-router";
import { convertPositions, type Position } from "./geometry/polyline";
import { type Road, StreetNetworkBuilder } from "./streets/street-network";
import { StreetRouter } from "./streets/street-router";

const HIGHWAY_NODE_SPACING_M = 2000;
/**
 * About 2 km around the land outline and around each settlement counts as land. That absorbs the
 * outline's error and closes the straits that a short bridge or ferry crosses.
 */
const SHORE_MARGIN_DEGREES = 0.018;

type RoadRecord = Omit<Road, "line"> & { positions: Position[] };

/** Runs `query`, which selects one column of line or multipoint geometries named `shape`. */
async function selectShapes(database: Database, query: SQL): Promise<Coordinates[][]> {
  const { rows } = await database.execute<{ positions: Position[] }>(
    sql`select ST_AsGeoJSON(shape)::json->'coordinates' as positions from (${query}) shapes`,
  );
  return rows.map(({ positions }) => convertPositions(positions));
}

export async function loadEstimateRouter(database: Database): Promise<EstimateRouter> {
  const settlementPoints = sql`ST_Collect(array(
    select location::geometry from ${places} where not is_imported order by id))`;
  const settlements = await selectShapes(database, sql`select ${settlementPoints} as shape`);
  const highwayLines = await selectShapes(
    database,
    sql`select ST_Segmentize(line::geography, ${HIGHWAY_NODE_SPACING_M}) as shape from ${highways}`,
  );
  const landRings = await selectShapes(
    database,
    sql`select (ST_Dump(ST_Boundary(ST_Buffer(ST_Union(land, settlements), ${SHORE_MARGIN_DEGREES}, 'quad_segs=2')))).geom as shape
      from ST_Collect(array(select polygon from ${landAreas})) land, ${settlementPoints} settlements`,
  );
  return new EstimateRouter(
    buildEstimateNetwork({ settlements: settlements.flat(), highways: highwayLines, landRings }),
  );
}

/** Returns undefined until roads are imported. */
export async function loadStreetRouter(database: Database): Promise<StreetRouter | undefined> {
  const builder = new StreetNetworkBuilder();
  // Geometries sort along a Hilbert curve, which keeps neighbouring edges close in memory.
  const query = sql`
    select source_node_id::float as "sourceNodeId", target_node_id::float as "targetNodeId", level,
      speed_kmh as "speedKmh", is_one_way as "isOneWay", ST_AsGeoJSON(line)::json->'coordinates' as positions
    from ${roads} order by line`;
  await database.transaction((transaction) =>
    readInBatches<RoadRecord>(transaction, query, (records) => {
      for (const record of records) {
        builder.addRoad({ ...record, line: convertPositions(record.positions) });
      }
    }),
  );
  const network = builder.build();
  return network && new StreetRouter(network);
}

export async function findLatestImportId(database: Database): Promise<number | null> {
  return getSingleRow(await database.select({ id: max(osmImports.id) }).from(osmImports)).id;
}
