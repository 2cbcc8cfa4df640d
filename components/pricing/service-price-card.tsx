import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS } from "@/constants/icons";
import type { PriceRule, Service } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { navigateTo } from "@/lib/navigation/navigation";

function Rates({ price }: { price: PriceRule }): ReactElement {
  const { t } = useTranslation();
  const baseFee = formatMoney(price.baseFeeCents);
  return (
    <>
      <Text variant="heading">
        {price.service === "tow" ? `${baseFee} + ${formatMoney(price.perKmCents)}/km` : baseFee}
      </Text>
      {price.heavySurchargeCents > 0 && (
        <Text variant="small" color="onSurfaceVariant">
          {t("pricing.heavySummary", { amount: formatMoney(price.heavySurchargeCents) })}
        </Text>
      )}
    </>
  );
}

export function ServicePriceCard({
  service,
  price,
}: {
  service: Service;
  price: PriceRule | undefined;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      onPress={() => navigateTo({ name: "ServicePrice", params: { service } })}
      className="flex-row items-center gap-3"
    >
      <IconTile {...SERVICE_ICONS[service]} />
      <View className="flex-1">
        <Text variant="smallStrong" color="onSurfaceVariant">
          {t(`catalog.services.${service}`)}
        </Text>
        {price ? (
          <Rates price={price} />
        ) : (
          <>
            <Text variant="heading" color="primaryText">
              {t("pricing.setPrice")}
            </Text>
            <Text variant="small" color="onSurfaceVariant">
              {t("pricing.noPrice")}
            </Text>
          </>
        )}
      </View>
      <Icon name="chevron-right" color="onSurfaceVariant" size={22} />
    </Card>
  );
}
