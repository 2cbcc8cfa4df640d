import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const ADVICE = [
  { name: "signal", icon: "hazard-lights" },
  { name: "leaveRoad", icon: "walk" },
  { name: "checkPlate", icon: "shield-check" },
] as const;

export function SafetyAdvice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text role="heading" variant="heading">
        {t("emergency.adviceTitle")}
      </Text>
      {ADVICE.map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3">
          <Icon name={icon} color="primaryText" size={20} />
          <Text variant="small" className="flex-1">
            {t(`emergency.advice.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
