import { type ReactElement, useState } from "react";
import { MenuRow } from "@/components/ui/menu";
import { Option } from "@/components/ui/option";
import { Sheet } from "@/components/ui/sheet";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/theme.config";

interface PreferenceRowProps<Value> {
  icon: IconName;
  color: ColorName;
  title: string;
  values: Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

/** A menu row that shows a setting and opens a sheet to change it. */
export function PreferenceRow<Value extends string>({
  icon,
  color,
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: PreferenceRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        color={color}
        label={title}
        value={getLabel(selectedValue)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        {values.map((value) => (
          <Option
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              setIsSheetVisible(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
