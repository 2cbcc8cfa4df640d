import { and, eq, inArray, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import {
  createPlaceholders,
  definePreparedQuery,
  selectJsonRows,
} from "../core/database/prepared-query";
import type { TransactionContext } from "../core/database/transaction";
import { NotFoundError } from "../core/errors";
import { type OfferRow, offers } from "../offers/tables";
import type { RequestRow } from "../requests/tables";
import { type InvitationRow, invitations } from "./tables";

type InvitationKey = Pick<InvitationRow, "requestId" | "professionalId">;

export interface InvitationWithOffer {
  invitation: InvitationRow;
  offer: OfferRow | null;
}

export const isOfferOfInvitation = and(
  eq(offers.requestId, invitations.requestId),
  eq(offers.professionalId, invitations.professionalId),
);

const isOfRequest = eq(invitations.requestId, sql.placeholder("requestId"));
const isOfProfessional = eq(invitations.professionalId, sql.placeholder("professionalId"));

const selectInvitation = definePreparedQuery("select_invitation", (database) =>
  database
    .select({ invitation: invitations, offer: offers })
    .from(invitations)
    .leftJoin(offers, isOfferOfInvitation)
    .where(and(isOfRequest, isOfProfessional)),
);

const selectInvitations = definePreparedQuery("select_invitations", (database) =>
  database
    .select({ invitation: invitations, offer: offers })
    .from(invitations)
    .leftJoin(offers, isOfferOfInvitation)
    .where(isOfRequest),
);

const selectSearchInvitations = definePreparedQuery("select_search_invitations", (database) =>
  database
    .select({ professionalId: invitations.professionalId, status: invitations.status })
    .from(invitations)
    .where(and(isOfRequest, eq(invitations.searchNumber, sql.placeholder("searchNumber")))),
);

export async function getInvitation(
  { database }: AppContext,
  key: InvitationKey,
): Promise<InvitationWithOffer> {
  const [row] = await selectInvitation(database, key);
  if (!row) throw new NotFoundError("Request", key.requestId);
  return row;
}

/** Lists the invitations of all searches of a request. */
export function listInvitations(
  { database }: AppContext,
  requestId: string,
): Promise<InvitationWithOffer[]> {
  return selectInvitations(database, { requestId });
}

export function listCurrentInvitations(
  { database }: AppContext,
  { id: requestId, searchNumber }: RequestRow,
): Promise<Pick<InvitationRow, "professionalId" | "status">[]> {
  return selectSearchInvitations(database, { requestId, searchNumber });
}

const insertInvitations = definePreparedQuery("insert_invitations", (database) =>
  database.insert(invitations).select(selectJsonRows(invitations)),
);

/** Each row replaces its professional's invitation from an earlier search. */
export async function saveInvitations(
  { database }: TransactionContext,
  request: RequestRow,
  rows: InvitationRow[],
): Promise<void> {
  if (request.searchNumber > 1) {
    const ids = rows.map((row) => row.professionalId);
    await database
      .delete(invitations)
      .where(and(eq(invitations.requestId, request.id), inArray(invitations.professionalId, ids)));
  }
  await insertInvitations(database, { rows: JSON.stringify(rows) });
}

const updateInvitationStatus = definePreparedQuery("update_invitation_status", (database) =>
  database
    .update(invitations)
    .set(createPlaceholders(["status"]))
    .where(and(isOfRequest, isOfProfessional)),
);

export async function setInvitationStatus(
  { database }: TransactionContext,
  { requestId, professionalId }: InvitationKey,
  status: InvitationRow["status"],
): Promise<void> {
  await updateInvitationStatus(database, { requestId, professionalId, status });
}

export function isInvitationOpen(
  invitation: InvitationRow,
  request: RequestRow,
  now: Date,
): boolean {
  return (
    request.status === "searching" &&
    invitation.searchNumber === request.searchNumber &&
    invitation.status === "pending" &&
    invitation.expiresAt > now
  );
}

/** A professional who refused a request is never matched with it again. */
export function isRefused({ status }: Pick<InvitationRow, "status">): boolean {
  return status === "declined" || status === "cancelled";
}
