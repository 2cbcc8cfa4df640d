import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/pill";
import type { SentOffer } from "@/lib/api/generated";

export function OfferPill({ offer }: { offer: SentOffer }): ReactElement {
  const { t } = useTranslation();
  return offer.isInstant ? (
    <Pill icon="lightning-bolt" color="tertiary" label={t("jobs.offer.instant")} />
  ) : (
    <Pill icon="check" color="success" label={t("jobs.offer.sent")} />
  );
}
