import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useDeclineRequestMutation } from "@/hooks/use-incoming-requests";

interface WithdrawOfferButtonProps {
  requestId: string;
  onWithdrawn?(): void;
}

export function WithdrawOfferButton({
  requestId,
  onWithdrawn,
}: WithdrawOfferButtonProps): ReactElement {
  const { t } = useTranslation();
  const withdrawOffer = useDeclineRequestMutation(requestId, { onDeclined: onWithdrawn });
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    withdrawOffer.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t("jobs.offer.withdraw")}
        variant="text"
        size="touchTarget"
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("jobs.offer.withdrawTitle")}
        message={t("jobs.offer.withdrawMessage")}
        confirmLabel={t("jobs.offer.withdrawConfirm")}
        dismissLabel={t("jobs.offer.keep")}
        isDestructive
        isBusy={withdrawOffer.isPending}
        error={withdrawOffer.error}
        onConfirm={withdrawOffer.mutate}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
