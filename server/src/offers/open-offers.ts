import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { definePreparedQuery, selectJsonRows } from "../core/database/prepared-query";
import type { TransactionContext } from "../core/database/transaction";
import { calculateEtaMinutes } from "../matching/quotes";
import type { InvitationRow } from "../matching/tables";
import type { ProfessionalProfileRow } from "../professionals/tables";
import { enqueuePush } from "../push/enqueue-push";
import type { RequestRow } from "../requests/tables";
import { offerNewEvent } from "./events";
import { listOpenOffers } from "./list-offers";
import { type OfferRow, offers } from "./tables";

interface OfferDraft {
  invitation: InvitationRow;
  profile: ProfessionalProfileRow;
  isInstant: boolean;
}

/** A closed offer reopens with the current ETA and payment methods, and keeps its id and price. */
const upsertOffers = definePreparedQuery("upsert_offers", (database) =>
  database
    .insert(offers)
    .select(selectJsonRows(offers))
    .onConflictDoUpdate({
      target: [offers.requestId, offers.professionalId],
      set: {
        status: "open",
        distanceKm: sql`excluded.distance_km`,
        etaMin: sql`excluded.eta_min`,
        acceptsCard: sql`excluded.accepts_card`,
        acceptsPix: sql`excluded.accepts_pix`,
      },
    })
    .returning(),
);

function saveOffers(
  { database, clock }: TransactionContext,
  drafts: OfferDraft[],
): Promise<OfferRow[]> {
  const rows = drafts.map(({ invitation, profile, isInstant }): OfferRow => ({
    id: randomUUID(),
    requestId: invitation.requestId,
    professionalId: invitation.professionalId,
    status: "open",
    priceCents: invitation.priceCents,
    distanceKm: invitation.distanceKm,
    etaMin: calculateEtaMinutes(invitation.distanceKm),
    acceptsCard: profile.acceptsCard,
    acceptsPix: profile.pixKey !== null,
    isInstant,
    createdAt: clock.now(),
  }));
  return upsertOffers(database, { rows: JSON.stringify(rows) });
}

/** Opens an offer for each draft and tells the driver. The caller locks the professionals. */
export async function openOffers(
  transaction: TransactionContext,
  request: RequestRow,
  drafts: OfferDraft[],
): Promise<OfferRow[]> {
  if (drafts.length === 0) return [];
  const rows = await saveOffers(transaction, drafts);

  const allOffers = await listOpenOffers(transaction, request.id);
  const newOffers = allOffers.filter((offer) => rows.some((row) => row.id === offer.id));
  for (const offer of newOffers) {
    transaction.realtime.emit([request.driverId], offerNewEvent, offer);
  }

  const [firstOffer] = newOffers;
  if (firstOffer && newOffers.length === allOffers.length) {
    await enqueuePush(transaction, [request.driverId], {
      kind: "first_offer",
      requestId: request.id,
      priceCents: firstOffer.priceCents,
      etaMin: firstOffer.etaMin,
    });
  }
  return rows;
}
