import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { PAYMENT_ICONS } from "@/constants/icons";
import type { Offer } from "@/lib/api/generated";

function PaymentMethodLabel({ method }: { method: "cash" | "card" | "pix" }): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = PAYMENT_ICONS[method];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} color={color} size={16} />
      <Text variant="small" color="onSurfaceVariant">
        {t(`catalog.paymentMethods.${method}`)}
      </Text>
    </View>
  );
}

export function PaymentMethods({
  accepted,
}: {
  accepted: Pick<Offer, "acceptsCard" | "acceptsPix">;
}): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-x-2">
      <PaymentMethodLabel method="cash" />
      {accepted.acceptsCard && <PaymentMethodLabel method="card" />}
      {accepted.acceptsPix && <PaymentMethodLabel method="pix" />}
    </View>
  );
}
