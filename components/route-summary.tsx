import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { RequestLocation } from "@/lib/api/generated";

interface RouteStop {
  title: string;
  subtitle?: string | null;
}

function StopText({ title, subtitle }: RouteStop): ReactElement {
  return (
    <>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle ? (
        <Text variant="small" color="onSurfaceVariant">
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

export function RouteSummary({
  pickup,
  dropoff,
}: {
  pickup: RouteStop;
  dropoff?: RouteStop | null;
}): ReactElement {
  return (
    <View>
      <View className="flex-row gap-3">
        <View className="items-center gap-1 py-px">
          <Icon name="record-circle" color="primaryText" size={20} />
          {dropoff && <View className="mb-1 w-0.5 flex-1 rounded-full bg-outline" />}
        </View>
        <View className={`flex-1 ${dropoff ? "pb-3" : ""}`}>
          <StopText {...pickup} />
        </View>
      </View>
      {dropoff && (
        <View className="flex-row gap-3">
          <Icon name="map-marker" color="info" size={20} />
          <View className="flex-1">
            <StopText {...dropoff} />
          </View>
        </View>
      )}
    </View>
  );
}

/** Leaves out an area that repeats the address, as it does for a whole city. */
function createRouteStop({ address, area }: RequestLocation, note?: string): RouteStop {
  return { title: address, subtitle: [area !== address && area, note].filter(Boolean).join(" · ") };
}

interface AddressSummaryProps {
  pickup: RequestLocation;
  dropoff?: RequestLocation | null;
  /** Shown after the area of the drop-off. */
  distanceLabel?: string;
}

/** A RouteSummary of exact addresses. */
export function AddressSummary({
  pickup,
  dropoff,
  distanceLabel,
}: AddressSummaryProps): ReactElement {
  return (
    <RouteSummary
      pickup={createRouteStop(pickup)}
      dropoff={dropoff && createRouteStop(dropoff, distanceLabel)}
    />
  );
}
