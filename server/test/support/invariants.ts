import { TRANSITIONS } from "../../src/requests/state-machine";
import { server } from "./test-server";

const ACTIVE_JOB = "('hired', 'en_route', 'arrived', 'in_service')";
const ENDED = "('completed', 'cancelled', 'expired')";
const ALLOWED_STATUS_PAIRS = Object.values(TRANSITIONS)
  .flatMap(({ from, to }) => from.map((status) => `('${status}', '${to}')`))
  .join(", ");

/** Each query selects the rows that violate its invariant. */
const VIOLATION_QUERIES = {
  "a driver has at most one active request": `
    select driver_id from requests where status not in ${ENDED} group by 1 having count(*) > 1`,
  "a professional has at most one active job": `
    select professional_id from requests where status in ${ACTIVE_JOB} group by 1 having count(*) > 1`,
  "a job has the professional and the price of its hired offer": `
    select id from requests r where (status in ${ACTIVE_JOB} or status = 'completed') and not exists (
      select from offers o
      where (o.request_id, o.professional_id, o.price_cents, o.status) = (r.id, r.professional_id, r.price_cents, 'hired'))`,
  "a search has no hired offer": `
    select o.id from offers o join requests r on r.id = o.request_id
    where o.status = 'hired' and r.status in ('searching', 'expired')`,
  "only a search has open offers": `
    select o.id from offers o join requests r on r.id = o.request_id
    where o.status = 'open' and r.status <> 'searching'`,
  "only an available professional has open offers": `
    select o.id from offers o join presences p using (professional_id)
    where o.status = 'open' and (not p.is_online or o.professional_id in (
      select professional_id from requests where status in ${ACTIVE_JOB}))`,
  "a suspended or deleted professional is offline": `
    select u.id from users u join presences p on p.professional_id = u.id
    where p.is_online and (u.suspension_reason is not null or u.deletion_requested_at is not null)`,
  "a suspended user has no request before arrival": `
    select r.id from requests r join users u on u.id in (r.driver_id, r.professional_id)
    where u.suspension_reason is not null and r.status in ('searching', 'hired', 'en_route')`,
  "a deleted user has no active request": `
    select r.id from requests r join users u on u.id in (r.driver_id, r.professional_id)
    where u.deletion_requested_at is not null and r.status not in ${ENDED}`,
  "exactly the completed jobs have a payment": `
    select r.id from requests r left join payment_records p on p.request_id = r.id
    where (r.status = 'completed') <> (p.request_id is not null)`,
  "the timeline ends in the request's status": `
    select id, version, status from requests
    except
    (select distinct on (request_id) request_id, version, status from request_transitions order by request_id, version desc)`,
  "the timeline has only allowed transitions": `
    select * from (
      select request_id, lag(status) over (partition by request_id order by version) as previous, status
      from request_transitions) as pairs
    where previous is not null and (previous, status) not in (${ALLOWED_STATUS_PAIRS})`,
};

export async function listInvariantViolations() {
  const results = await Promise.all(
    Object.entries(VIOLATION_QUERIES).map(async ([invariant, query]) => {
      const { rows } = await server.pool.query(query);
      return { invariant, rows };
    }),
  );
  return results.filter(({ rows }) => rows.length > 0);
}
