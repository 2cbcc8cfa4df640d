import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/text";
import { SECOND_MS } from "@/constants/time";
import { useServerTime } from "@/hooks/use-server-time";
import { useTracking } from "@/hooks/use-tracking";
import type { RequestStatus, ServiceRequest } from "@/lib/api/generated";
import { formatAge, formatMoney } from "@/lib/i18n/format";

// Three missed pings.
const STALE_POSITION_AGE_MS = 35 * SECOND_MS;
const MIN_WIDE_SCREEN_WIDTH = 375;

function PositionAge({ measuredAt }: { measuredAt: string }): ReactElement {
  const { t } = useTranslation();
  const ageMs = useServerTime() - Date.parse(measuredAt);
  const isStale = ageMs > STALE_POSITION_AGE_MS;
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${isStale ? "bg-warning" : "bg-success"}`} />
      <Text
        variant="small"
        color={isStale ? "warning" : "onSurfaceVariant"}
        className="shrink"
        isTabular
      >
        {t("tracking.positionAge", { age: formatAge(ageMs) })}
      </Text>
    </View>
  );
}

function formatHeadline(t: TFunction, status: RequestStatus, minutes: number | null): string {
  if (status === "arrived") return t("tracking.arrived");
  if (minutes === null) {
    return t(`activity.events.${status === "in_service" ? "in_service" : "hired"}`);
  }
  return t(status === "in_service" ? "tracking.dropoffIn" : "tracking.arrivesIn", { minutes });
}

/** The ETA and the age of the position, beside the fixed price. */
export function TrackingHeadline({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const tracking = useTracking(request);
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <Text
          role="heading"
          variant={width < MIN_WIDE_SCREEN_WIDTH ? "title" : "display"}
          isCompact
        >
          {formatHeadline(t, request.status, tracking?.etaMin ?? null)}
        </Text>
        {tracking ? (
          <PositionAge measuredAt={tracking.at} />
        ) : (
          <Text variant="small" color="onSurfaceVariant">
            {t("tracking.noPosition")}
          </Text>
        )}
      </View>
      {request.priceCents !== null && (
        <View accessible className="items-end justify-end">
          <Text variant="title" isCompact>
            {formatMoney(request.priceCents)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" className="py-0.5" isCompact>
            {t("activity.fixedPrice")}
          </Text>
        </View>
      )}
    </View>
  );
}
