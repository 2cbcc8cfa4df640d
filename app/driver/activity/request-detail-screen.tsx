import type { ParseKeys } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { RequestDetails, RequestDetailsSkeleton } from "@/components/activity/request-details";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { type QueryState, QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { useRequestQuery } from "@/hooks/use-requests";
import type { ServiceRequest } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";
import { isAwaitingRating, isRequestActive } from "@/lib/requests/request-state";

/** Names what RequestProgress still offers for `request`, if anything. */
function getActionLabelKey(request: ServiceRequest): ParseKeys | null {
  if (isRequestActive(request.status)) return "activity.follow";
  if (request.status === "expired") return "activity.searchAgain";
  return isAwaitingRating(request) ? "rating.rate" : null;
}

export function RequestDetailView({ query }: { query: QueryState<ServiceRequest> }): ReactElement {
  const { t } = useTranslation();
  const request = query.data;
  const actionLabelKey = request && getActionLabelKey(request);
  return (
    <Screen
      header={<Header title={t("activity.detailTitle")} />}
      footer={
        actionLabelKey && (
          <Button
            label={t(actionLabelKey)}
            onPress={() =>
              navigateTo({ name: "RequestProgress", params: { requestId: request.id } })
            }
          />
        )
      }
    >
      <QueryView query={query} skeleton={<RequestDetailsSkeleton />}>
        {(data) => <RequestDetails request={data} />}
      </QueryView>
    </Screen>
  );
}

export function RequestDetailScreen({ requestId }: ScreenProps<"RequestDetail">): ReactElement {
  return <RequestDetailView query={useRequestQuery(requestId)} />;
}
