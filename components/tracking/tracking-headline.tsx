import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { SECOND_MS } from "@/constants/time";
import { useServerTime } from "@/hooks/use-server-time";
import { useTracking } from "@/hooks/use-tracking";
import type { RequestStatus, ServiceRequest } from "@/lib/api/generated";
import { formatAge, formatMoney } from "@/lib/i18n/format";

// Three missed pings.
const STALE_POSITION_AGE_MS = 35 * SECOND_MS;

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
  if (minutes === null)
    return t(`activity.events.${status === "in_service" ? "in_service" : "hired"}`);
  return t(status === "in_service" ? "tracking.dropoffIn" : "tracking.arrivesIn", { minutes });
}

/** The ETA and the age of the position, beside the fixed price. */
export function TrackingHeadline({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const tracking = useTracking(request);
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text role="heading" variant="display" className="max-w-full" isCompact>
          {formatHeadline(t, request.status, tracking?.etaMin ?? null)}
        </Text>
        {request.priceCents !== null && (
          <Text variant="title" isCompact>
            {formatMoney(request.priceCents)}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap-reverse justify-between gap-x-2">
        {tracking ? (
          <PositionAge measuredAt={tracking.at} />
        ) : (
          <Text variant="small" color="onSurfaceVariant">
            {t("tracking.noPosition")}
          </Text>
        )}
        <Text variant="small" color="onSurfaceVariant">
          {t("activity.fixedPrice")}
        </Text>
      </View>
    </View>
  );
}
