import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ServicePriceCard } from "@/components/pricing/service-price-card";
import { ProfileLoader } from "@/components/profile/profile-loader";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { StaleDataNotice } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { useProfessionalProfileQuery } from "@/hooks/use-professional-profile";
import { goBack } from "@/lib/navigation/navigation";

export function PricingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProfessionalProfileQuery();
  const title = t("pricing.title");
  return (
    <ProfileLoader title={title}>
      {(profile) =>
        profile && (
          <Screen
            header={<Header title={title} />}
            footer={
              profile.prices.length > 0 && <Button label={t("pricing.done")} onPress={goBack} />
            }
          >
            <StaleDataNotice query={query} />
            {profile.services.map((service) => (
              <ServicePriceCard
                key={service}
                service={service}
                price={profile.prices.find((price) => price.service === service)}
              />
            ))}
            <Notice
              tone="info"
              icon="shield-check"
              title={t("pricing.fixedPrice.title")}
              message={t("pricing.fixedPrice.message")}
            />
          </Screen>
        )
      }
    </ProfileLoader>
  );
}
