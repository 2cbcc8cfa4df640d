import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusPill } from "@/components/status-pill";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { PAYMENT_ICONS, SERVICE_ICONS } from "@/constants/icons";
import type { RequestSummary } from "@/lib/api/generated";
import { formatDateTime, formatMoney } from "@/lib/i18n/format";

/** The head of a request's or job's detail: service, date, status, price and how it was paid. */
export function PaymentCard({ request }: { request: RequestSummary }): ReactElement {
  const { t } = useTranslation();
  const { service, status, priceCents, payment } = request;
  const isCancelled = status === "cancelled";
  const unpaidLabel = t(isCancelled ? "activity.noPayment" : "activity.fixedPrice");
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...SERVICE_ICONS[service]} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="heading">{t(`catalog.services.${service}`)}</Text>
            <StatusPill status={status} />
          </View>
          <Text variant="small" color="onSurfaceVariant">
            {formatDateTime(request.createdAt)}
          </Text>
        </View>
      </View>
      {priceCents !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-outline pt-3">
          <Text variant="display" color={isCancelled ? "onSurfaceVariant" : "onSurface"}>
            {formatMoney(priceCents)}
          </Text>
          <View className="max-w-full flex-row items-center gap-1.5">
            {payment && (
              <Icon
                name={PAYMENT_ICONS[payment.method].icon}
                color={PAYMENT_ICONS[payment.method].color}
                size={18}
              />
            )}
            <Text variant="small" color="onSurfaceVariant" className="shrink">
              {payment ? t(`activity.paidWith.${payment.method}`) : unpaidLabel}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}
