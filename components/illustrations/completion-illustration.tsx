import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";
import { fixedColors } from "@/theme.config";

/** A car back on the road under a check mark. It grows to the space that is left. */
export function CompletionIllustration(): ReactElement {
  const { colors, getTint } = useTheme();
  return (
    <View aria-hidden className="max-h-48 min-h-28 grow">
      <Svg viewBox="0 0 240 150" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d="M58 134a76 76 0 1 1 124 0z" fill={getTint("success")} />
        <Circle cx={120} cy={46} r={22} fill={colors.success} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M110 47l7 7 14-15" stroke={colors.background} strokeWidth={5} />
          <Path d="M40 38v12m-6-6h12M204 70v8m-4-4h8" stroke={colors.warning} strokeWidth={3} />
          <Path d="M190 22v10m-5-5h10" stroke={colors.success} strokeWidth={3} />
          <Path
            d="M28 98h26M16 108h38M36 118h18"
            stroke={colors.onSurfaceVariant}
            strokeWidth={3}
            opacity={0.5}
          />
          <Path d="M14 135h212" stroke={colors.outline} strokeWidth={3} />
        </G>
        <Path
          d="M66 122v-18q0-4 3-7l11-14q3-4 9-4h36q6 0 10 4l16 14 19 4q7 2 7 9v12z"
          fill={fixedColors.route}
        />
        <Path d="M80 98l7-11q1-2 4-2h16v13zM112 98V85h12q3 0 6 3l11 10z" fill={fixedColors.black} />
        <Rect x={169} y={105} width={8} height={5} rx={2} fill={fixedColors.white} />
        <G fill={fixedColors.legacyPlate} stroke={fixedColors.black} strokeWidth={6}>
          <Circle cx={91} cy={122} r={8.5} />
          <Circle cx={153} cy={122} r={8.5} />
        </G>
      </Svg>
    </View>
  );
}
