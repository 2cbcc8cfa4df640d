import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { ApplicationDecision } from "@/components/reviewer/applications/application-decision";
import { ApplicationRecord } from "@/components/reviewer/applications/application-record";
import { RecordSkeleton } from "@/components/reviewer/record-skeleton";
import { Header } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useApplicationQuery, useApplicationQueueQuery } from "@/hooks/use-review-applications";
import { flattenPages } from "@/lib/api/query-options";

function QueuePosition({ professionalId }: { professionalId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: queue } = useApplicationQueueQuery();
  const index = queue ? flattenPages(queue).findIndex(({ id }) => id === professionalId) : -1;
  if (index < 0) return null;

  const position = index + 1;
  const total = queue?.pages[0]?.totalCount;
  return (
    <Text
      aria-label={t("reviewer.applications.position", { position, total })}
      variant="small"
      color="onSurfaceVariant"
      className="px-2"
      isCompact
    >
      {position}/{total}
    </Text>
  );
}

export function ApplicationReviewScreen({
  professionalId,
}: ScreenProps<"ApplicationReview">): ReactElement {
  const { t } = useTranslation();
  const query = useApplicationQuery(professionalId);
  return (
    <Screen
      header={
        <Header
          title={t("application.title")}
          trailing={<QueuePosition professionalId={professionalId} />}
        />
      }
      footer={query.data && <ApplicationDecision application={query.data} />}
    >
      <QueryView query={query} skeleton={<RecordSkeleton />}>
        {(application) => <ApplicationRecord application={application} />}
      </QueryView>
    </Screen>
  );
}
