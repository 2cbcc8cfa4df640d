import { eq } from "drizzle-orm";
import type { Role } from "../core/access";
import { definePreparedQuery, selectJsonRows } from "../core/database/prepared-query";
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
  { changes, ...cause }: TransitionCause & { changes?: Partial<RequestRow> } = {},
): Promise<RequestRow> {
  const status = TRANSITIONS[name].to;
  if (!canTransition(request.status, name)) {
    throw new ApiError(
      "invalid_transition",
      `Invalid transition for request ${request.id}: ${request.status} -> ${status}`,
    );
  }

  const { database, clock } = transaction;
  const values = { ...changes, status, version: request.version + 1, statusChangedAt: clock.now() };
  await database.update(requests).set(values).where(eq(requests.id, request.id));

  const changedRequest = { ...request, ...values };
  await recordTransition(transaction, changedRequest, cause);
  return changedRequest;
}
