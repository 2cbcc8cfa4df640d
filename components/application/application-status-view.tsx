import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnderReviewIllustration } from "@/components/illustrations/under-review-illustration";
import { SuspensionNotice } from "@/components/suspension-notice";
import { EmptyState } from "@/components/ui/empty-state";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";

const openApplication = (): void => navigateTo({ name: "Application" });

/** Says what keeps the professional from working, with the way forward; nothing once they can work. */
export function ApplicationStatusView({
  profile,
}: {
  profile: ProfessionalProfile | null;
}): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(profile && t(`application.statuses.${profile.status}`));

  if (!profile) {
    return (
      <EmptyState
        picture="tow-truck"
        title={t("application.notApplied.title")}
        message={t("application.notApplied.message")}
        action={{ label: t("application.notApplied.action"), onPress: openApplication }}
      />
    );
  }

  const hasPrices = profile.prices.length > 0;
  const pricingAction = {
    label: t("application.setPrices"),
    onPress: () => navigateTo({ name: "Pricing" }),
  };
  switch (profile.status) {
    case "pending":
      return (
        <EmptyState
          picture={<UnderReviewIllustration />}
          title={t("errors.under_review")}
          message={t(
            hasPrices ? "application.pending.message" : "application.pending.messageWithoutPrices",
          )}
          action={hasPrices ? undefined : pricingAction}
        />
      );
    case "rejected":
      return (
        <EmptyState
          picture="file-document-alert-outline"
          color="error"
          title={t("application.rejected.title")}
          message={t("application.rejected.reason", { reason: profile.rejectReason })}
          action={{ label: t("application.rejected.action"), onPress: openApplication }}
        />
      );
    case "approved":
      return hasPrices ? null : (
        <EmptyState
          picture="check-decagram"
          color="success"
          title={t("application.approved.title")}
          message={t("application.approved.message")}
          action={pricingAction}
        />
      );
    case "suspended":
      return <SuspensionNotice />;
  }
}
