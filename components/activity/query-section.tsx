import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import type { QueryState } from "@/components/ui/query-view";
import { translateError } from "@/lib/i18n/error-messages";

interface QuerySectionProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  errorTitle?: string;
  children(data: Data): ReactNode;
}

/** Like QueryView, for one part of a screen: a failure is a notice, not a full-screen state. */
export function QuerySection<Data>({
  query,
  skeleton,
  errorTitle,
  children,
}: QuerySectionProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return (
    <Notice
      tone="warning"
      title={errorTitle}
      message={translateError(query.error)}
      action={{ label: t("common.retry"), onPress: query.refetch }}
    />
  );
}
