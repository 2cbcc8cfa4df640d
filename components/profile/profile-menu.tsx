import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import type { ProfessionalProfile } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";

export function ProfileMenu({ profile }: { profile: ProfessionalProfile }): ReactElement {
  const { t } = useTranslation();
  const unpricedCount = profile.services.length - profile.prices.length;
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="tag"
          color="primaryText"
          label={t("pricing.title")}
          value={
            unpricedCount > 0 ? t("profile.unpricedServices", { count: unpricedCount }) : undefined
          }
          onPress={() => navigateTo({ name: "Pricing" })}
        />
        <MenuRow
          icon="credit-card"
          color="success"
          label={t("profile.payment.title")}
          onPress={() => navigateTo({ name: "PaymentMethods" })}
        />
        <MenuRow
          icon="lightning-bolt"
          color="warning"
          label={t("profile.instantQuotes.title")}
          value={t(
            profile.isInstantQuoteEnabled
              ? "profile.instantQuotes.on"
              : "profile.instantQuotes.off",
          )}
          onPress={() => navigateTo({ name: "InstantQuotes" })}
        />
        <MenuRow
          icon="card-account-details"
          color="info"
          label={t("profile.application")}
          onPress={() => navigateTo({ name: "Application" })}
        />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="eye"
          color="info"
          label={t("profile.preview.title")}
          onPress={() => navigateTo({ name: "ProfilePreview" })}
        />
        <MenuRow
          icon="chart-bar"
          color="tertiary"
          label={t("profile.earnings")}
          onPress={() => navigateTo({ name: "Earnings" })}
        />
        <MenuRow
          icon="star"
          color="warning"
          label={t("profile.ratings")}
          onPress={() => navigateTo({ name: "RatingsReceived" })}
        />
      </MenuGroup>
    </>
  );
}
