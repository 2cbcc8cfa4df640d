import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicationCard } from "@/components/reviewer/applications/application-card";
import { QueueEmptyState } from "@/components/reviewer/queue-empty-state";
import { TabHeader } from "@/components/ui/header";
import { PagedList } from "@/components/ui/paged-list";
import { ListScreen } from "@/components/ui/screen";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useApplicationQueueQuery } from "@/hooks/use-review-applications";

export function ApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApplicationQueueQuery();
  useRefetchOnFocus(query.refetch);
  const total = query.data?.pages[0]?.totalCount;

  return (
    <ListScreen
      header={
        <TabHeader
          title={t("reviewer.applications.title")}
          subtitle={total ? t("reviewer.applications.waiting", { total }) : undefined}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(application) => application.id}
        renderItem={(application) => <ApplicationCard application={application} />}
        emptyState={
          <QueueEmptyState
            query={query}
            picture="check-all"
            title={t("reviewer.applications.empty.title")}
            message={t("reviewer.applications.empty.message")}
          />
        }
      />
    </ListScreen>
  );
}
