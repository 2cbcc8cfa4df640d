import { eq, sql } from "drizzle-orm";
import type { Role } from "../core/access";
import {
  createPlaceholders,
  definePreparedQuery,
  selectJsonRows,
} from "../core/database/prepared-query";
import type { TransactionContext } from "../core/database/transaction";
import { ApiError } from "../core/errors";
import { requestStatusEvent } from "./events";
import { listPartyIds } from "./parties";
import { canTransition, type TransitionName, TRANSITIONS } from "./state-machine";
import { type RequestRow, requests, requestTransitions } from "./tables";

export interface TransitionActor {
  role: Role;
  userId: string;
}

interface TransitionCause {
  /** Absent when the server acts by itself. */
  actor?: TransitionActor;
  reason?: string;
}

const CHANGEABLE_COLUMNS = [
  "professionalId",
  "priceCents",
  "cancelledBy",
  "searchNumber",
  "searchRadiusKm",
  "searchExpiresAt",
] as const;

type RequestChanges = Partial<Pick<RequestRow, (typeof CHANGEABLE_COLUMNS)[number]>>;

const updateRequest = definePreparedQuery("update_request", (database) =>
  database
    .update(requests)
    .set(createPlaceholders(["status", "version", "statusChangedAt", ...CHANGEABLE_COLUMNS]))
    .where(eq(requests.id, sql.placeholder("id"))),
);

const insertTransitions = definePreparedQuery("insert_request_transitions", (database) =>
  database.insert(requestTransitions).select(selectJsonRows(requestTransitions)),
);

/** Adds the current status of `request` to its timeline and tells the parties. */
export async function recordTransition(
  { database, realtime }: TransactionContext,
  request: RequestRow,
  { actor, reason }: TransitionCause,
): Promise<void> {
  const change = { requestId: request.id, status: request.status, version: request.version };
  const row: typeof requestTransitions.$inferInsert = {
    ...change,
    actorRole: actor?.role ?? "system",
    actorId: actor?.userId,
    reason,
    at: request.statusChangedAt,
  };
  await insertTransitions(database, { rows: JSON.stringify([row]) });
  realtime.emit(listPartyIds(request), requestStatusEvent, change);
}

/** The only function that changes a request's status. The caller holds the lock of `request`. */
export async function applyTransition(
  transaction: TransactionContext,
  request: RequestRow,
  name: TransitionName,
  { changes, ...cause }: TransitionCause & { changes?: RequestChanges } = {},
): Promise<RequestRow> {
  const status = TRANSITIONS[name].to;
  if (!canTransition(request.status, name)) {
    throw new ApiError(
      "invalid_transition",
      `Invalid transition for request ${request.id}: ${request.status} -> ${status}`,
    );
  }

  const { database, clock } = transaction;
  const changedRequest = {
    ...request,
    ...changes,
    status,
    version: request.version + 1,
    statusChangedAt: clock.now(),
  };
  await updateRequest(database, changedRequest);
  await recordTransition(transaction, changedRequest, cause);
  return changedRequest;
}
