import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { VEHICLE_CLASSES } from "@/constants/catalog";
import { VEHICLE_CLASS_ICONS } from "@/constants/icons";
import type { VehicleClass } from "@/lib/api/generated";

interface VehicleClassPickerProps {
  value: VehicleClass;
  onChange(value: VehicleClass): void;
}

export function VehicleClassPicker({ value, onChange }: VehicleClassPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="smallStrong">{t("vehicles.fields.class")}</Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {VEHICLE_CLASSES.map((vehicleClass) => {
          const isSelected = vehicleClass === value;
          const label = t(`catalog.vehicleClasses.${vehicleClass}`);
          return (
            <Pressable
              key={vehicleClass}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(vehicleClass)}
              className={`min-w-[31%] grow items-center rounded-control border bg-surface px-1 py-2 active:opacity-70 ${isSelected ? "border-primary" : "border-outline"}`}
            >
              <Icon
                name={VEHICLE_CLASS_ICONS[vehicleClass]}
                color={isSelected ? "primaryText" : "onSurfaceVariant"}
                size={30}
              />
              <Text variant="captionStrong" color={isSelected ? "primaryText" : "onSurface"}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
