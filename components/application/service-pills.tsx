import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/components/ui/pill";
import { SERVICE_ICONS, VEHICLE_CLASS_ICONS } from "@/constants/icons";
import type { PublicProfile } from "@/lib/api/generated";

/** The services that a professional offers and the vehicle classes that they serve. */
export function ServicePills({
  services,
  classes,
}: Pick<PublicProfile, "services" | "classes">): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {services.map((service) => (
        <Pill key={service} label={t(`catalog.services.${service}`)} {...SERVICE_ICONS[service]} />
      ))}
      {classes.map((vehicleClass) => (
        <Pill
          key={vehicleClass}
          label={t(`catalog.vehicleClasses.${vehicleClass}`)}
          icon={VEHICLE_CLASS_ICONS[vehicleClass]}
          color="onSurface"
        />
      ))}
    </View>
  );
}
