import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { VehicleClass, WheelPosition } from "@/lib/api/generated";
import { listWheelPositions } from "@/lib/request-draft/request-input";
import { VehicleTopView } from "./vehicle-top-view";

// Each target covers its wheel in the drawing, and its padding keeps the label beside the drawing.
const TARGET_CLASS_NAMES: Record<WheelPosition, string> = {
  front_left: "w-1/2 pl-2 pr-14",
  front_right: "w-1/2 pl-14 pr-2",
  rear_left: "w-1/2 pl-2 pr-14",
  rear_right: "w-1/2 pl-14 pr-2",
  front: "w-full pl-[62%]",
  rear: "w-full pl-[62%]",
};

interface WheelPickerProps {
  vehicleClass: VehicleClass;
  value: WheelPosition | undefined;
  onChange(position: WheelPosition): void;
}

export function WheelPicker({ vehicleClass, value, onChange }: WheelPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      className="flex-row flex-wrap rounded-card border border-outline bg-surface py-2"
    >
      <View
        aria-hidden
        pointerEvents="none"
        className="absolute inset-0 items-center justify-center"
      >
        <VehicleTopView vehicleClass={vehicleClass} selectedWheel={value} />
      </View>
      {listWheelPositions(vehicleClass).map((position) => {
        const label = t(`vehicles.wheelPositions.${position}`);
        const isSelected = position === value;
        return (
          <Pressable
            key={position}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(position)}
            className={`h-[88px] items-center justify-center gap-1 active:opacity-60 ${TARGET_CLASS_NAMES[position]}`}
          >
            <Icon
              name={isSelected ? "check-circle" : "circle-outline"}
              color={isSelected ? "primaryText" : "onSurfaceVariant"}
              size={22}
            />
            <Text
              variant="smallStrong"
              color={isSelected ? "primaryText" : "onSurface"}
              className="max-w-24 text-center"
              isCompact
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
