import { and, eq, or, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { definePreparedQuery } from "../core/database/prepared-query";
import { ApiError, NotFoundError } from "../core/errors";
import type { VehicleSnapshot } from "../vehicles/schemas";
import type { RequestLocation } from "./locations";
import { assertRequestParty } from "./parties";
import { isActiveJob, isActiveRequest, type RequestRow, requests } from "./tables";

/** A request whose driver still has an account, as the driver of every active request does. */
export type UnerasedRequest = RequestRow & { vehicle: VehicleSnapshot; pickup: RequestLocation };

export function assertUnerased(request: RequestRow): asserts request is UnerasedRequest {
  if (!request.vehicle || !request.pickup) throw new NotFoundError("Request", request.id);
}

const selectRequest = definePreparedQuery("select_request", (database) =>
  database
    .select()
    .from(requests)
    .where(eq(requests.id, sql.placeholder("requestId"))),
);

export async function getRequest({ database }: AppContext, requestId: string): Promise<RequestRow> {
  const [request] = await selectRequest(database, { requestId });
  if (!request) throw new NotFoundError("Request", requestId);
  return request;
}

export async function getPartyRequest(
  context: AppContext,
  userId: string,
  requestId: string,
): Promise<RequestRow> {
  const request = await getRequest(context, requestId);
  assertRequestParty(request, userId);
  return request;
}

const selectActiveRequest = definePreparedQuery("select_active_request", (database) =>
  database
    .select()
    .from(requests)
    .where(
      or(
        and(eq(requests.driverId, sql.placeholder("userId")), isActiveRequest),
        and(eq(requests.professionalId, sql.placeholder("userId")), isActiveJob),
      ),
    ),
);

/** Finds a driver's active request or a professional's active job. */
export async function findActiveRequest(
  { database }: AppContext,
  userId: string,
): Promise<RequestRow | undefined> {
  const [request] = await selectActiveRequest(database, { userId });
  return request;
}

export class ActiveRequestError extends ApiError {
  constructor(driverId: string) {
    super("active_request_exists", `Driver ${driverId} already has an active request`);
  }
}
