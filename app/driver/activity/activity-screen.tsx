import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestRow } from "@/components/activity/request-row";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { PagedList } from "@/components/ui/paged-list";
import { ListScreen } from "@/components/ui/screen";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useRequestListQuery } from "@/hooks/use-requests";
import type { RequestSummary } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";
import { isRequestActive } from "@/lib/requests/request-state";

function openRequest({ id, status }: RequestSummary): void {
  navigateTo({
    name: isRequestActive(status) ? "RequestProgress" : "RequestDetail",
    params: { requestId: id },
  });
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const requestsQuery = useRequestListQuery();
  useRefetchOnFocus(requestsQuery.refetch);

  return (
    <ListScreen
      header={<TabHeader title={t("activity.title")} subtitle={t("activity.subtitle")} />}
    >
      <PagedList
        query={requestsQuery}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <RequestRow request={request} onPress={() => openRequest(request)} />
        )}
        emptyState={
          <EmptyState
            picture="history"
            title={t("activity.empty")}
            message={t("activity.emptyHint")}
            action={{
              label: t("activity.requestHelp"),
              onPress: () => navigateTo({ name: "Request" }),
            }}
          />
        }
      />
    </ListScreen>
  );
}
