import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmergencyButton } from "@/components/emergency/emergency-button";
import { HireDialog } from "@/components/offers/hire-dialog";
import { OfferList } from "@/components/offers/offer-list";
import { OfferSheet } from "@/components/offers/offer-sheet";
import { SearchProgress } from "@/components/offers/search-progress";
import { SearchRestartNotice } from "@/components/offers/search-restart-notice";
import { SortChips } from "@/components/offers/sort-chips";
import { WaitingForOffers } from "@/components/offers/waiting-for-offers";
import { CancelRequestButton } from "@/components/tracking/cancel-request-button";
import { Header } from "@/components/ui/header";
import { StaleDataNotice } from "@/components/ui/query-view";
import { ListScreen } from "@/components/ui/screen";
import { useRecordReceivedOffers } from "@/hooks/use-has-received-offers";
import { useOfferAnnouncements } from "@/hooks/use-offer-announcements";
import { useOffersQuery } from "@/hooks/use-offers";
import type { Offer, ServiceRequest } from "@/lib/api/generated";
import type { OfferSort } from "@/lib/requests/offer-ranking";

export function OffersScreen({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const offersQuery = useOffersQuery(request);
  const offers = offersQuery.data?.items ?? [];
  const [sort, setSort] = useState<OfferSort>("price");
  const [openedOffer, setOpenedOffer] = useState<Offer | null>(null);
  const [offerToHire, setOfferToHire] = useState<Offer | null>(null);
  useOfferAnnouncements(offers);
  useRecordReceivedOffers(request, offers.length > 0);

  function confirmHire(offer: Offer): void {
    setOpenedOffer(null);
    setOfferToHire(offer);
  }

  return (
    <ListScreen
      header={<Header title={t("offers.title")} trailing={<EmergencyButton variant="icon" />} />}
      footer={<CancelRequestButton request={request} label={t("offers.cancel")} />}
    >
      <SearchProgress request={request} offerList={offersQuery.data} />
      {offers.length === 0 ? (
        <WaitingForOffers request={request} query={offersQuery} />
      ) : (
        <>
          <SortChips value={sort} onChange={setSort} />
          <OfferList
            key={sort}
            offers={offers}
            sort={sort}
            header={<SearchRestartNotice request={request} />}
            onOpen={setOpenedOffer}
            onHire={confirmHire}
          />
          {/* Below the list, where its appearance moves no Hire button. */}
          <StaleDataNotice query={offersQuery} />
        </>
      )}
      {openedOffer && (
        <OfferSheet offer={openedOffer} onHire={confirmHire} onClose={() => setOpenedOffer(null)} />
      )}
      {offerToHire && <HireDialog offer={offerToHire} onClose={() => setOfferToHire(null)} />}
    </ListScreen>
  );
}
