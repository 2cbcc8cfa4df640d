import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";

/** The hazard-light symbol with the name. assets/icon.svg holds the same shape. */
export function Logo(): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-3">
      <Svg width={44} height={44} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.primary} />
        <Path
          d="M50 19 83 76H17z"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Path
          d="M50 44 61.5 64h-23z"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="display" isCompact>
        Pisca
      </Text>
    </View>
  );
}
