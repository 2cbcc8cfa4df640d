import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import type { Offer } from "@/lib/api/generated";
import { describeNewOffer } from "@/lib/requests/describe-offer";

/** Has the screen reader speak each offer once, whether it came by socket or by polling. */
export function useOfferAnnouncements(offers: Offer[]): void {
  const announcedIds = useRef(new Set<string>());
  useEffect(() => {
    const newOffers = offers.filter(({ id }) => !announcedIds.current.has(id));
    if (newOffers.length === 0) return;
    for (const { id } of newOffers) announcedIds.current.add(id);
    AccessibilityInfo.announceForAccessibility(newOffers.map(describeNewOffer).join(". "));
  }, [offers]);
}
