import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/ui/text";
import { useRemainingSeconds } from "@/hooks/use-server-time";
import type { OfferList, ServiceRequest } from "@/lib/api/generated";
import { formatDistance } from "@/lib/i18n/format";
import { formatVehicleName } from "@/lib/vehicles/format-vehicle";

const SEARCH_DURATION_SECONDS = 180;

function SearchCountdown({ deadline }: { deadline: string }): ReactElement {
  const { t } = useTranslation();
  const seconds = Math.min(useRemainingSeconds(deadline), SEARCH_DURATION_SECONDS);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  return (
    <View
      accessible
      role="timer"
      aria-label={t("offers.timeLeft", { time })}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <ProgressBar fraction={seconds / SEARCH_DURATION_SECONDS} color="primary" />
      </View>
      <Text variant="bodyStrong" color="primaryText" isTabular isCompact>
        {time}
      </Text>
    </View>
  );
}

interface SearchProgressProps {
  request: ServiceRequest;
  offerList: OfferList | undefined;
}

export function SearchProgress({ request, offerList }: SearchProgressProps): ReactElement {
  const { t } = useTranslation();
  const { service, vehicle, route } = request;
  const detail = route
    ? formatDistance(route.distanceKm, route.isEstimated)
    : formatVehicleName(vehicle);
  return (
    <View className="-mt-2">
      <View className="flex-row gap-3">
        <Text
          variant="small"
          color="onSurfaceVariant"
          className="flex-1"
          numberOfLines={1}
          isCompact
        >
          {t(`catalog.services.${service}`)} · {detail}
        </Text>
        {offerList && offerList.notifiedCount > 0 && (
          <Text variant="small" color="onSurfaceVariant" isCompact>
            {t("offers.answered", {
              count: offerList.answeredCount,
              total: offerList.notifiedCount,
            })}
          </Text>
        )}
      </View>
      <SearchCountdown deadline={request.searchExpiresAt} />
    </View>
  );
}
