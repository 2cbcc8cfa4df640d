import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SearchIllustration } from "@/components/illustrations/search-illustration";
import { NotificationNotice } from "@/components/notification-notice";
import { EmptyState } from "@/components/ui/empty-state";
import { type QueryState, QueryView } from "@/components/ui/query-view";
import type { OfferList, ServiceRequest } from "@/lib/api/generated";
import { formatDistance } from "@/lib/i18n/format";
import { SearchRestartNotice } from "./search-restart-notice";

interface WaitingForOffersProps {
  request: ServiceRequest;
  query: QueryState<OfferList>;
}

export function WaitingForOffers({ request, query }: WaitingForOffersProps): ReactElement {
  const { t } = useTranslation();
  const searchingState = (
    <EmptyState
      picture={<SearchIllustration isSearching />}
      title={t("offers.searching")}
      message={t("offers.searchingHint", { radius: formatDistance(request.searchRadiusKm) })}
    />
  );
  return (
    <ScrollView contentContainerClassName="grow gap-3">
      <SearchRestartNotice request={request} />
      <QueryView query={query} skeleton={searchingState}>
        {() => searchingState}
      </QueryView>
      <NotificationNotice />
    </ScrollView>
  );
}
