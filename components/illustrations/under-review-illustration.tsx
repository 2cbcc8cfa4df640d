import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";

/** A clipboard with a half-ticked checklist, and a tow truck under a magnifying glass. */
export function UnderReviewIllustration(): ReactElement {
  const { colors, getTint } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={240} height={164}>
        <G strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={120} cy={80} r={76} fill={getTint("warning")} />
          <Path
            d="M14 58h24M24 68h16M198 30h24M206 40h22"
            stroke={colors.outline}
            strokeWidth={5}
          />
          <Path d="M16 157h208" stroke={colors.outline} strokeWidth={3} />
          <Rect
            x={58}
            y={20}
            width={102}
            height={134}
            rx={12}
            fill={colors.surface}
            stroke={colors.onSurfaceVariant}
            strokeWidth={3}
          />
          <Rect x={89} y={11} width={40} height={18} rx={6} fill={colors.primary} />
          <Rect x={72} y={41} width={28} height={28} rx={7} fill={colors.surfaceVariant} />
          <Circle cx={86} cy={52} r={5} fill={colors.onSurfaceVariant} />
          <Path d="M77 69a9 9 0 0 1 18 0z" fill={colors.onSurfaceVariant} />
          <Path
            d="M110 49h34M110 61h22M96 89h30M96 111h26M96 133h34"
            stroke={colors.outline}
            strokeWidth={6}
          />
          <Path
            d="M73 89l4 4 8-9M73 111l4 4 8-9"
            fill="none"
            stroke={colors.success}
            strokeWidth={3.5}
          />
          <Circle cx={79} cy={133} r={5.5} fill="none" stroke={colors.warning} strokeWidth={2.5} />
          <Path d="M188 124l22 24" stroke={colors.onSurfaceVariant} strokeWidth={10} />
          <Circle
            cx={165}
            cy={99}
            r={33}
            fill={colors.surface}
            stroke={colors.warning}
            strokeWidth={6}
          />
          <Path d="M162 99l-15-12v8" fill="none" stroke={colors.onSurfaceVariant} strokeWidth={3} />
          <Path d="M144 100h22V88h12l8 11v10h-42z" fill={colors.primary} />
          <Path d="M170 92h6l5 7h-11z" fill={colors.surface} />
          <G fill={colors.onSurface} stroke={colors.surface} strokeWidth={2}>
            <Circle cx={154} cy={110} r={5.5} />
            <Circle cx={176} cy={110} r={5.5} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
