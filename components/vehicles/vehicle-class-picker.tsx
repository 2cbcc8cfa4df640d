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
              className={`w-1/4 grow items-center justify-center rounded-control border bg-surface py-1.5 active:opacity-70 ${isSelected ? "border-primary" : "border-outline"}`}
            >
              <Icon
                name={VEHICLE_CLASS_ICONS[vehicleClass]}
                color={isSelected ? "primaryText" : "onSurfaceVariant"}
                size={28}
              />
              <Text
                variant="captionStrong"
                color={isSelected ? "primaryText" : "onSurface"}
                className="text-center"
                isCompact
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
