import { and, eq, type SQL } from "drizzle-orm";
import type { AppContext } from "../context";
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

function matchInvitation({ requestId, professionalId }: InvitationKey): SQL | undefined {
  return and(eq(invitations.requestId, requestId), eq(invitations.professionalId, professionalId));
}

function selectInvitations(
  { database }: AppContext,
  condition: SQL | undefined,
): Promise<InvitationWithOffer[]> {
  return database
    .select({ invitation: invitations, offer: offers })
    .from(invitations)
    .leftJoin(offers, isOfferOfInvitation)
    .where(condition);
}

export async function getInvitation(
  context: AppContext,
  key: InvitationKey,
): Promise<InvitationWithOffer> {
  const [row] = await selectInvitations(context, matchInvitation(key));
  if (!row) throw new NotFoundError("Request", key.requestId);
  return row;
}

/** Lists the invitations of all searches of a request. */
export function listInvitations(
  context: AppContext,
  requestId: string,
): Promise<InvitationWithOffer[]> {
  return selectInvitations(context, eq(invitations.requestId, requestId));
}

export function listCurrentInvitations(
  { database }: AppContext,
  { id, searchNumber }: RequestRow,
): Promise<Pick<InvitationRow, "professionalId" | "status">[]> {
  return database
    .select({ professionalId: invitations.professionalId, status: invitations.status })
    .from(invitations)
    .where(and(eq(invitations.requestId, id), eq(invitations.searchNumber, searchNumber)));
}

export async function setInvitationStatus(
  { database }: TransactionContext,
  key: InvitationKey,
  status: InvitationRow["status"],
): Promise<void> {
  await database.update(invitations).set({ status }).where(matchInvitation(key));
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
