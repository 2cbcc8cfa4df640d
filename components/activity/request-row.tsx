import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stars } from "@/components/stars";
import { StatusPill } from "@/components/status-pill";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS } from "@/constants/icons";
import type { RequestSummary } from "@/lib/api/generated";
import { formatDateTime, formatMoney } from "@/lib/i18n/format";
import { isAwaitingRating, isRequestActive } from "@/lib/requests/request-state";

interface RequestRowProps {
  request: RequestSummary;
  onPress(): void;
}

export function RequestRow({ request, onPress }: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  const { service, status, priceCents, pickup, rating } = request;
  return (
    <Card
      onPress={onPress}
      borderColor={isRequestActive(status) ? "primary" : "outline"}
      className="flex-row gap-3"
    >
      <IconTile {...SERVICE_ICONS[service]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="bodyStrong">{t(`catalog.services.${service}`)}</Text>
          {priceCents !== null && (
            <Text
              variant="bodyStrong"
              color={status === "cancelled" ? "onSurfaceVariant" : "onSurface"}
            >
              {formatMoney(priceCents)}
            </Text>
          )}
        </View>
        {pickup && (
          <Text variant="small" numberOfLines={1}>
            {pickup.address}
          </Text>
        )}
        <Text variant="small" color="onSurfaceVariant">
          {formatDateTime(request.createdAt)}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-2">
          <StatusPill status={status} />
          {rating && <Stars count={rating.stars} />}
          {isAwaitingRating(request) && (
            <Pill label={t("activity.rate")} icon="star-outline" color="primaryText" />
          )}
        </View>
      </View>
    </Card>
  );
}
