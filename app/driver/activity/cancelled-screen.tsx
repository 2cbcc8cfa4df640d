import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ServiceRequest } from "@/lib/api/generated";
import { resetHistory } from "@/lib/navigation/navigation";

export function CancelledScreen({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { id: requestId, cancelledBy, service, timeline } = request;
  const title =
    cancelledBy === "driver"
      ? t("tracking.ended.cancelled")
      : t(`activity.cancelledBy.${cancelledBy ?? "system"}`);
  const reason = timeline.at(-1)?.reason;
  useAnnouncement(title);

  return (
    <Screen
      header={<Header title={t(`catalog.services.${service}`)} />}
      footer={
        <>
          <Button
            label={t("tracking.ended.goHome")}
            onPress={() => resetHistory({ name: "Request" })}
          />
          <Button
            label={t("tracking.ended.details")}
            variant="text"
            onPress={() =>
              resetHistory({ name: "Activity" }, { name: "RequestDetail", params: { requestId } })
            }
          />
        </>
      }
    >
      <EmptyState
        picture="close-thick"
        color="error"
        title={title}
        message={t("tracking.ended.hint")}
      />
      {reason ? <Notice tone="info" title={t("tracking.close.reason")} message={reason} /> : null}
    </Screen>
  );
}
