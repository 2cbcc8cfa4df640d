import { server } from "../support/test-server";
import type { Workload } from "./workload";

interface Comparison {
  completedJobCount: number;
  expiredSearchCount: number;
  duplicateRequestCount: number;
  lostWriteCount: number;
  overlappingJobCount: number;
  maxExpiryDelaySeconds: number;
  maxClientDelaySeconds: number;
}

const COMPARISON_QUERY = `
  with observations as (
    select * from json_to_recordset($1) as o(id uuid, version int, status request_status, role text, at timestamptz)
  ), lost_transitions as (
    select id, version, status from observations
    except select request_id, version, status from request_transitions
  ), lost_offers as (
    select unnest($2::uuid[]) except select id from offers
  ), lost_ratings as (
    select unnest($3::uuid[]) except select request_id from ratings
  ), jobs as (
    select r.id, r.professional_id, tstzrange(t.at, r.status_changed_at) as period
    from requests r join request_transitions t on t.request_id = r.id and t.status = 'hired'
  ), client_delays as (
    -- A transition that a party never saw counts as unseen until now.
    select coalesce(min(o.at), now()) - t.at as delay
    from request_transitions t
    join unnest('{driver, professional}'::text[]) as party
      on party = 'driver' or t.status not in ('searching', 'expired')
    left join observations o on o.id = t.request_id and o.role = party and o.version >= t.version
    group by t.request_id, t.version, party
  )
  select
    (select count(*)::int from requests where status = 'completed') as "completedJobCount",
    (select count(*)::int from requests where status = 'expired') as "expiredSearchCount",
    (select count(*)::int - $4 from requests) as "duplicateRequestCount",
    (select count(*)::int from lost_transitions) + (select count(*)::int from lost_offers)
      + (select count(*)::int from lost_ratings) as "lostWriteCount",
    (select count(*)::int from jobs a join jobs b using (professional_id)
      where a.id < b.id and a.period && b.period) as "overlappingJobCount",
    (select date_part('epoch', max(status_changed_at - search_expires_at)) from requests
      where status = 'expired') as "maxExpiryDelaySeconds",
    (select date_part('epoch', max(delay)) from client_delays) as "maxClientDelaySeconds"`;

/** Compares what the clients were told with what the database holds. */
export async function compareWithDatabase(workload: Workload) {
  const { rows } = await server.pool.query<Comparison>(COMPARISON_QUERY, [
    JSON.stringify(workload.observations),
    workload.offerIds,
    workload.ratedRequestIds,
    workload.requestCount,
  ]);
  return rows[0];
}
