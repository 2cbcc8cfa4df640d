import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ReasonSheet } from "@/components/reviewer/reason-sheet";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ErrorNotice } from "@/components/ui/notice";
import {
  useApproveApplicationMutation,
  useRejectApplicationMutation,
} from "@/hooks/use-review-applications";
import { useToast } from "@/hooks/use-toast";
import type { ApplicationDetail } from "@/lib/api/generated";
import { goBack } from "@/lib/navigation/navigation";

const REJECTION_PRESETS = ["illegiblePhoto", "expiredDocument", "mismatch", "truckPhoto"] as const;

/** Approve and Reject for a pending application. It stays mounted to say why a decision failed. */
export function ApplicationDecision({
  application,
}: {
  application: ApplicationDetail;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { profile, duplicates } = application;
  const approval = useApproveApplicationMutation(profile);
  const rejection = useRejectApplicationMutation(profile);
  const [openPrompt, setOpenPrompt] = useState<"duplicate" | "reason" | null>(null);
  const latestDecision = approval.submittedAt > rejection.submittedAt ? approval : rejection;

  function approveApplication(): void {
    setOpenPrompt(null);
    approval.mutate(undefined, {
      onSuccess() {
        showToast(t("reviewer.actions.application_approved"));
        goBack();
      },
    });
  }

  if (profile.status !== "pending") return <ErrorNotice error={latestDecision.error} />;
  return (
    <>
      {openPrompt === null && <ErrorNotice error={latestDecision.error} />}
      <View className="flex-row gap-3">
        <Button
          label={t("reviewer.applications.reject")}
          variant="secondary"
          isDisabled={approval.isPending}
          onPress={() => setOpenPrompt("reason")}
          className="flex-1"
        />
        <Button
          label={t("reviewer.applications.approve")}
          isBusy={approval.isPending}
          onPress={duplicates.length > 0 ? () => setOpenPrompt("duplicate") : approveApplication}
          className="flex-1"
        />
      </View>
      <ConfirmDialog
        isVisible={openPrompt === "duplicate"}
        title={t("reviewer.applications.duplicates.title")}
        message={t("reviewer.applications.duplicates.message")}
        confirmLabel={t("reviewer.applications.duplicates.confirm")}
        onConfirm={approveApplication}
        onDismiss={() => setOpenPrompt(null)}
      />
      {openPrompt === "reason" && (
        <ReasonSheet
          decision="reject"
          recordId={profile.id}
          mutation={rejection}
          presets={REJECTION_PRESETS.map((preset) => ({
            label: t(`reviewer.applications.presets.${preset}.label`),
            text: t(`reviewer.applications.presets.${preset}.text`, {
              lng: application.user.locale,
            }),
          }))}
          onClose={() => setOpenPrompt(null)}
          onDecided={goBack}
        />
      )}
    </>
  );
}
