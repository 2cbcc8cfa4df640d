// Turns the temporary table osm_features into the tables that search and reverse geocoding read.
import { eq, sql } from "drizzle-orm";
import type { Database } from "../../core/database/client";
import { selectContainingArea } from "../../coverage/containing-area";
import { selectDistrictName } from "../../geocoding/find-area";
import { insertPlaces, type PlaceInput, rebuildSearchTerms } from "../../geocoding/search-index";
import { addresses, kmMarkers, places } from "../../geocoding/tables";
import { readInBatches } from "../read-in-batches";

/** Equal names in one city that lie farther apart than this, about 1 km, are different streets. */
const STREET_GAP_DEGREES = 0.01;
const MAX_MARKER_TO_HIGHWAY_DEGREES = 0.001;

/** Gives each feature its city and a place id, which the ways and addresses of one street share. */
async function groupFeatures(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    create temporary table grouped_features on commit drop as
    with located as (
      select feature.*, area.*, case kind when 'address' then 'street' else kind end as place_kind
      from osm_features feature, lateral ST_Centroid(shape) center, lateral ${selectContainingArea(sql`center`)} area
      where kind <> 'km_marker'
    ), clustered as (
      select *, ST_ClusterDBSCAN(
          shape, case when place_kind in ('fuel_station', 'repair_shop') then 0 else ${STREET_GAP_DEGREES}::float end, 1
        ) over (partition by ibge_code, place_kind, "nameKey") as cluster
      from located
    )
    select *, (select max(id) from ${places})
      + dense_rank() over (order by ibge_code, place_kind, "nameKey", cluster)::int as place_id
    from clustered`);
}

/** A street takes its name from a road rather than an address, and lies at its middle. */
async function insertGroupedPlaces(
  transaction: Database,
  kinds: PlaceInput["kind"][],
): Promise<void> {
  const query = sql`
    select id, kind, name, ibge_code as "ibgeCode", city, state, ST_Y(point) as lat, ST_X(point) as lng,
      case when kind <> 'district' then ${selectDistrictName(sql`point`, sql`place.ibge_code`)} end as district
    from (
      select place_id as id, place_kind as kind, ibge_code, city, state,
        (array_agg(name order by kind = 'address', name))[1] as name,
        ST_ClosestPoint(ST_Collect(shape), ST_Centroid(ST_Collect(shape))) as point
      from grouped_features where place_kind in ${kinds}
      group by place_id, place_kind, ibge_code, city, state
    ) place`;
  await readInBatches<PlaceInput>(transaction, query, (rows) =>
    insertPlaces(transaction, rows, { isImported: true }),
  );
}

async function insertAddresses(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    insert into ${addresses} (street_id, house_number, postcode, location)
    select place_id, "houseNumber", postcode, ST_Centroid(shape) from grouped_features where kind = 'address'`);
}

/** A marker without a code belongs to the nearest highway, under each code that the highway has. */
async function insertKmMarkers(transaction: Database): Promise<void> {
  await transaction.execute(
    sql`create index on osm_features using gist (shape) where kind = 'highway'`,
  );
  await transaction.execute(sql`
    insert into ${kmMarkers} (reference, km, location)
    select distinct coalesce(marker.name, highway.name), marker.km, ST_Centroid(marker.shape)
    from osm_features marker left join lateral (
      select name from osm_features
      where kind = 'highway' and ST_DWithin(shape, marker.shape, ${MAX_MARKER_TO_HIGHWAY_DEGREES})
      order by ST_Distance(shape, marker.shape) fetch first 1 row with ties
    ) highway on true
    where marker.kind = 'km_marker' and coalesce(marker.name, highway.name) is not null`);
}

export async function buildGazetteer(transaction: Database): Promise<void> {
  await transaction.delete(addresses);
  await transaction.delete(kmMarkers);
  await transaction.delete(places).where(eq(places.isImported, true));

  await groupFeatures(transaction);
  // Districts come first, because every other place is indexed with its district.
  await insertGroupedPlaces(transaction, ["district"]);
  await insertGroupedPlaces(transaction, ["street", "highway", "fuel_station", "repair_shop"]);
  await insertAddresses(transaction);
  await insertKmMarkers(transaction);
  await rebuildSearchTerms(transaction);
}
