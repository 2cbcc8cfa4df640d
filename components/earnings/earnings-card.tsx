import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { formatMoney } from "@/lib/i18n/format";
import { fixedColors, gradients, radii } from "@/theme.config";

const TEXT_STYLE = { color: fixedColors.white };

interface EarningsCardProps {
  title: string;
  totalCents: number;
  caption: string;
  trailing?: ReactNode;
}

export function EarningsCard({
  title,
  totalCents,
  caption,
  trailing,
}: EarningsCardProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients.earnings}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.card }}
    >
      <View className="flex-row flex-wrap items-end justify-between gap-3 p-4">
        <View className="max-w-full">
          <Text variant="smallStrong" style={TEXT_STYLE}>
            {title}
          </Text>
          <Text variant="hero" style={TEXT_STYLE} isCompact>
            {formatMoney(totalCents)}
          </Text>
          <Text variant="small" style={TEXT_STYLE}>
            {caption}
          </Text>
        </View>
        {trailing}
      </View>
    </LinearGradient>
  );
}
