import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Option } from "@/components/ui/option";

interface RollsPickerProps {
  value: boolean | undefined;
  onChange(rolls: boolean): void;
}

export function RollsPicker({ value, onChange }: RollsPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-3">
      {[true, false].map((rolls) => (
        <Option
          key={String(rolls)}
          label={t(rolls ? "request.details.rolls" : "request.details.doesNotRoll")}
          isSelected={value === rolls}
          onPress={() => onChange(rolls)}
          className="min-w-[47%] max-w-full grow"
        />
      ))}
    </View>
  );
}
