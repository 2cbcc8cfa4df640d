import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useExportDataMutation } from "@/hooks/use-privacy";

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation();
  const exportData = useExportDataMutation();
  return (
    <Screen
      header={<Header title={t("account.export.title")} />}
      footer={
        <>
          <ErrorNotice error={exportData.error} />
          <Button
            label={t("account.export.action")}
            icon="download"
            isBusy={exportData.isPending}
            onPress={exportData.mutate}
          />
        </>
      }
    >
      <EmptyState
        picture="file-download"
        color="info"
        title={t("account.export.heading")}
        message={t("account.export.hint")}
      />
      <Notice tone="warning" icon="lock" message={t("account.export.warning")} />
    </Screen>
  );
}
