import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/constants/icons";

interface QueueEmptyStateProps {
  query: { isFetching: boolean; refetch(): unknown };
  picture: IconName;
  title: string;
  message: string;
}

/** An empty list cannot be pulled to refresh, so this state has a button for that. */
export function QueueEmptyState({ query, ...content }: QueueEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...content}
      color="success"
      action={{
        label: t("reviewer.refresh"),
        variant: "secondary",
        isBusy: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}
