import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useHireOfferMutation, useOfferUpdater } from "@/hooks/use-offers";
import { useToast } from "@/hooks/use-toast";
import { getErrorCode } from "@/lib/api/errors";
import type { Offer } from "@/lib/api/generated";
import { OfferTerms } from "./offer-terms";

export function HireDialog({ offer, onClose }: { offer: Offer; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateOffer = useOfferUpdater();
  const hireOffer = useHireOfferMutation(offer);

  /** Any other failure leaves the dialog open: repeating a hire is safe. */
  function dismissUnavailableOffer(error: Error): void {
    if (getErrorCode(error) !== "offer_unavailable") return;
    void updateOffer(offer.requestId, offer.id, null);
    showToast(t("errors.offer_unavailable"));
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t("offers.confirmTitle", { name: offer.professional.legalName })}
      message={t("offers.confirmMessage")}
      confirmLabel={t("offers.confirm")}
      dismissLabel={t("offers.keepLooking")}
      isBusy={hireOffer.isPending}
      error={hireOffer.error}
      onConfirm={() => hireOffer.mutate(undefined, { onError: dismissUnavailableOffer })}
      onDismiss={onClose}
    >
      <OfferTerms offer={offer} />
    </ConfirmDialog>
  );
}
