import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/use-theme";
import { type ColorName, fixedColors } from "@/theme.config";

/** A road sign that shows `icon`, beside a traffic cone and in front of a skyline. */
export function RoadsideIllustration({
  icon,
  color,
}: {
  icon: IconName;
  color: ColorName;
}): ReactElement {
  const { colors, getTint } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={240} height={164}>
        <Circle cx={120} cy={68} r={66} fill={getTint(color)} />
        <Path
          d="M24 148v-38h16v-16h20v30h10v-12h18v36zM146 148v-26h14v-22h22v14h12v-30h20v64z"
          fill={colors.surfaceVariant}
        />
        <Path
          d="M18 52h26M28 62h20M196 36h24M204 46h22"
          stroke={colors.outline}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Rect x={117} y={104} width={6} height={44} fill={colors.onSurfaceVariant} />
        <Rect
          x={84}
          y={28}
          width={72}
          height={72}
          rx={14}
          transform="rotate(45 120 64)"
          fill={colors.surface}
          stroke={colors[color]}
          strokeWidth={4}
        />
        <Path d="M164 146l9-30h6l9 30zM159 144h34v4h-34z" fill={colors.primary} />
        <Path d="M169.7 127h12.6l2.1 7h-16.8z" fill={fixedColors.white} />
        <Path d="M8 149h224" stroke={colors.outline} strokeWidth={3} strokeLinecap="round" />
        <Path
          d="M44 160h152"
          stroke={colors.outline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="20 13"
        />
      </Svg>
      <View className="absolute inset-x-0 top-11 items-center">
        <Icon name={icon} color={color} size={40} />
      </View>
    </View>
  );
}
