import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { useAnnouncement } from "@/hooks/use-announcement";
import { AvailabilityCard } from "./availability-card";

/** The online toggle of a professional who is not approved yet: it stays off and says why. */
export function UnderReviewToggle(): ReactElement {
  const { t } = useTranslation();
  const [hasAttempted, setHasAttempted] = useState(false);
  useAnnouncement(hasAttempted ? t("errors.under_review") : null);
  return (
    <>
      <AvailabilityCard state="off" onChange={() => setHasAttempted(true)} />
      {hasAttempted && (
        <Notice
          tone="warning"
          icon="lock"
          title={t("errors.under_review")}
          message={t("jobs.availability.underReview")}
        />
      )}
    </>
  );
}
