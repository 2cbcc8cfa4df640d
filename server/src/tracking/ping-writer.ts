import { type SQL, sql } from "drizzle-orm";
import type { Coordinates } from "../core/coordinates";
import { defineBatchedQuery } from "../core/database/batched-query";
import type { Database } from "../core/database/client";
import { isActiveJob } from "../requests/tables";
import type { TrackedJob } from "./tracking";

/** Pings that arrive within this time share one statement and one commit. */
const BATCH_WINDOW_MS = 20;

interface ReceivedPing {
  professionalId: string;
  position: Coordinates;
  measuredAt: Date;
  receivedAt: Date;
}

function selectLatestPings(pings: readonly ReceivedPing[]): SQL {
  return sql`
    select distinct on (professional_id) *
    from unnest(
      ${sql.param(pings.map((ping) => ping.professionalId))}::uuid[],
      ${sql.param(pings.map((ping) => ping.position.lat))}::float8[],
      ${sql.param(pings.map((ping) => ping.position.lng))}::float8[],
      ${sql.param(pings.map((ping) => ping.measuredAt))}::timestamptz[],
      ${sql.param(pings.map((ping) => ping.receivedAt))}::timestamptz[]
    ) with ordinality as ping(professional_id, lat, lng, measured_at, received_at, ordinal)
    order by professional_id, measured_at desc, ordinal desc`;
}

async function writePings(
  database: Database,
  pings: readonly ReceivedPing[],
): Promise<(TrackedJob | undefined)[]> {
  const { rows } = await database.execute<TrackedJob & { pingIndex: number }>(sql`
    with accepted as (
      update presences
      set position = ST_Point(ping.lng, ping.lat)::geography,
        measured_at = ping.measured_at, last_seen_at = ping.received_at
      from (${selectLatestPings(pings)}) ping
      left join requests on requests.professional_id = ping.professional_id and ${isActiveJob}
      where presences.professional_id = ping.professional_id
        and (presences.is_online or requests.id is not null)
        and (presences.measured_at is null or presences.measured_at <= ping.measured_at)
      returning ping.ordinal, presences.*,
        requests.id, requests.driver_id, requests.status, requests.pickup, requests.dropoff
    ), recorded as (
      insert into location_pings (request_id, professional_id, position, at)
      select id, professional_id, position, last_seen_at from accepted where id is not null
    )
    select ordinal::int - 1 as "pingIndex", id, driver_id as "driverId", status, pickup, dropoff
    from accepted where id is not null`);

  const jobByPingIndex = new Map(rows.map((row) => [row.pingIndex, row]));
  return pings.map((_, index) => jobByPingIndex.get(index));
}

/** Stores a ping and resolves with the job whose driver must receive it, if any. */
export const writePing = defineBatchedQuery(BATCH_WINDOW_MS, writePings);
