import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { DetailRow } from "@/components/ui/detail-row";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { PAYMENT_ICONS } from "@/constants/icons";
import type { MethodEarnings } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";

function MethodRow({ method, totalCents }: MethodEarnings): ReactElement {
  const { t } = useTranslation();
  const label = t(`catalog.paymentMethods.${method}`);
  const total = formatMoney(totalCents);
  return (
    <View accessible aria-label={`${label}: ${total}`} className="flex-row items-center gap-3">
      <IconTile {...PAYMENT_ICONS[method]} size={32} />
      <View className="flex-1">
        <DetailRow label={label} value={total} />
      </View>
    </View>
  );
}

export function MethodTotals({ methods }: { methods: MethodEarnings[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <Text role="heading" variant="bodyStrong" className="mb-1">
        {t("earnings.byMethod")}
      </Text>
      {methods.map((earnings) => (
        <MethodRow key={earnings.method} {...earnings} />
      ))}
    </Card>
  );
}
