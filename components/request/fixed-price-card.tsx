import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export function FixedPriceCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3">
      <Icon name="shield-check" color="success" size={28} />
      <View className="flex-1">
        <Text variant="smallStrong">{t("request.home.fixedPrice")}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {t("request.home.directPayment")}
        </Text>
      </View>
    </Card>
  );
}
