import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PaymentCard } from "@/components/activity/payment-card";
import { CompletionIllustration } from "@/components/illustrations/completion-illustration";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useDismissEndedJob } from "@/hooks/use-current-job";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useTapLock } from "@/hooks/use-tap-lock";
import type { Job } from "@/lib/api/generated";
import { type Destination, resetHistory } from "@/lib/navigation/navigation";
import { UnsentChangesNotice } from "./unsent-changes-notice";

/** Says how the job ended: completed, or cancelled and by whom. */
export function JobOutcomeView({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const dismissEndedJob = useDismissEndedJob();
  const isLocked = useTapLock();
  const { cancelledBy } = job;
  const reason = job.timeline.at(-1)?.reason;
  const title = t(
    cancelledBy ? `jobs.outcome.cancelledBy.${cancelledBy}` : "jobs.outcome.completed",
  );
  useAnnouncement(title);
  useHardwareBack(leaveJob);

  function leaveJob(...destinations: Destination[]): void {
    resetHistory({ name: "Jobs" }, ...destinations);
    void dismissEndedJob();
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t("jobs.outcome.details")}
            variant="text"
            onPress={() => leaveJob({ name: "JobDetail", params: { requestId: job.id } })}
          />
          <Button
            label={t("jobs.backToJobs")}
            size="jobButton"
            isDisabled={isLocked}
            onPress={leaveJob}
          />
        </>
      }
    >
      {cancelledBy ? (
        <EmptyState
          picture="cancel"
          color="error"
          title={title}
          message={reason ? t("activity.reason", { reason }) : t("jobs.outcome.cancelledHint")}
        />
      ) : (
        <EmptyState
          picture={
            <View className="grow justify-end self-stretch max-h-48">
              <CompletionIllustration />
            </View>
          }
          title={title}
          message={t("jobs.outcome.completedHint")}
        />
      )}
      <UnsentChangesNotice />
      <PaymentCard request={job} />
    </Screen>
  );
}
