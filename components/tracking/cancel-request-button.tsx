import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useCancelRequestMutation } from "@/hooks/use-requests";
import { useToast } from "@/hooks/use-toast";
import { getErrorCode } from "@/lib/api/errors";
import type { ServiceRequest } from "@/lib/api/generated";

interface CancelRequestButtonProps {
  request: ServiceRequest;
  label: string;
}

export function CancelRequestButton({ request, label }: CancelRequestButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const cancelRequest = useCancelRequestMutation(request.id);
  const [isConfirming, setIsConfirming] = useState(false);

  /** The refetch after this conflict removes this button and its dialog, so a toast gives the reason. */
  function showConflictError(error: Error): void {
    if (getErrorCode(error) === "cancellation_not_allowed") {
      showToast(t("errors.cancellation_not_allowed"));
    }
  }

  return (
    <>
      <Button
        label={label}
        variant="text"
        size="touchTarget"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("tracking.cancel.title")}
        message={t(
          request.status === "searching"
            ? "tracking.cancel.searchingMessage"
            : "tracking.cancel.hiredMessage",
        )}
        confirmLabel={t("tracking.cancel.confirm")}
        dismissLabel={t("tracking.cancel.dismiss")}
        isBusy={cancelRequest.isPending}
        error={cancelRequest.error}
        onConfirm={() => cancelRequest.mutate(undefined, { onError: showConflictError })}
        onDismiss={() => {
          cancelRequest.reset();
          setIsConfirming(false);
        }}
      />
    </>
  );
}
