import type { ReactElement } from "react";
import { View } from "react-native";
import { LicencePlate } from "@/components/licence-plate";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import type { Job } from "@/lib/api/generated";
import { describeVehicle } from "@/lib/vehicles/format-vehicle";

/** The driver and their vehicle. It shows nothing once the driver's data is erased. */
export function DriverRow({ job: { driver, vehicle } }: { job: Job }): ReactElement | null {
  if (!driver.name || !vehicle) return null;

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={driver.name} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text variant="bodyStrong">{driver.name}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {describeVehicle(vehicle)}
          </Text>
        </View>
        {vehicle.plate ? <LicencePlate plate={vehicle.plate} /> : null}
      </View>
    </View>
  );
}
