import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS } from "@/constants/icons";
import type { Job } from "@/lib/api/generated";
import { formatMoney } from "@/lib/i18n/format";
import { getDestination, isTowingToDropoff } from "@/lib/jobs/destination";
import { VehicleConditionPill } from "./vehicle-condition-pill";

/** Where the professional is heading, with the service, the price and the driver's notes. */
export function DestinationSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const destination = getDestination(job);
  // The notes describe the pick-up.
  const notes = isTowingToDropoff(job) ? null : job.notes;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap gap-1.5">
          <Pill {...SERVICE_ICONS[job.service]} label={t(`catalog.services.${job.service}`)} />
          {isTowingToDropoff(job) ? (
            <Pill icon="map-marker" color="info" label={t("common.markers.dropoff")} />
          ) : (
            <VehicleConditionPill request={job} />
          )}
        </View>
        <Text variant="title" isCompact>
          {formatMoney(job.priceCents)}
        </Text>
      </View>
      <Text role="heading" variant="title" isCompact>
        {destination?.address}
      </Text>
      <Text variant="small" color="onSurfaceVariant">
        {notes ?? destination?.area}
      </Text>
    </View>
  );
}
