import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CompletionIllustration } from "@/components/illustrations/completion-illustration";
import { Text } from "@/components/ui/text";
import type { ServiceRequest } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";

export function CompletionSummary({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { payment, professional } = request;
  const details = [payment && t(`activity.paidWith.${payment.method}`), professional?.legalName];
  return (
    <View className="grow justify-center pb-1">
      <CompletionIllustration />
      {payment && (
        <Text variant="hero" className="text-center">
          {formatMoney(payment.amountCents)}
        </Text>
      )}
      <Text variant="small" color="onSurfaceVariant" className="text-center">
        {details.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
