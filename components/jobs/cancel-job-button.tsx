import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useCancelJobMutation } from "@/hooks/use-jobs";
import { useToast } from "@/hooks/use-toast";
import { resetHistory } from "@/lib/navigation/navigation";

export function CancelJobButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelJob = useCancelJobMutation(requestId, {
    onCancelled() {
      resetHistory({ name: "Jobs" });
      showToast(t("jobs.cancel.done"));
    },
  });

  function openDialog(): void {
    cancelJob.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button label={t("jobs.cancel.action")} variant="dangerText" onPress={openDialog} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("jobs.cancel.title")}
        message={t("jobs.cancel.message")}
        confirmLabel={t("jobs.cancel.confirm")}
        dismissLabel={t("jobs.cancel.keep")}
        isDestructive
        isBusy={cancelJob.isPending}
        error={cancelJob.error}
        onConfirm={cancelJob.mutate}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
