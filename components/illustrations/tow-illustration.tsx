import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";
import { colorsByScheme, fixedColors } from "@/theme.config";

// The vehicles keep their paint in both schemes.
const PAINT = colorsByScheme.dark;

function Wheel({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={PAINT.background}
        stroke={PAINT.outline}
        strokeWidth={2}
      />
      <Circle cx={x} cy={y} r={radius * 0.5} fill={PAINT.onSurfaceVariant} />
      <Circle cx={x} cy={y} r={radius * 0.18} fill={PAINT.surfaceVariant} />
    </G>
  );
}

function HazardLight({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  return (
    <G fill={PAINT.warning}>
      <Circle cx={x} cy={y} r={radius * 4} opacity={0.12} />
      <Circle cx={x} cy={y} r={radius * 2.3} opacity={0.25} />
      <Circle cx={x} cy={y} r={radius} />
    </G>
  );
}

function Skyline(): ReactElement {
  const { colors, getTint } = useTheme();
  return (
    <G>
      <Circle cx={180} cy={140} r={128} fill={getTint("primary")} />
      <Circle cx={180} cy={140} r={92} fill={getTint("primary")} />
      <Path
        d="M8 232v-84h26v-34h30v52h12V88h14V72h6v16h14v66h16v-36h32v22h20V96l28-14v70h14v-28h26v-56h34v74h14v-32h28v52h30v70z"
        fill={colors.surfaceVariant}
      />
      <Path
        d="M43 126h5m6 14h-5M85 102h5m6 14h5m-16 14h5M188 108h6m-6 16h6M255 82h5m6 14h5m-16 14h5M304 124h6"
        stroke={PAINT.warning}
        strokeWidth={5}
        opacity={0.55}
      />
      <Rect y={232} width={360} height={38} fill={colors.background} />
      <Path d="M2 233h356" stroke={colors.outline} strokeWidth={4} strokeLinecap="round" />
      <Path
        d="M26 254h310"
        stroke={colors.outline}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="34 21"
      />
    </G>
  );
}

function Car(): ReactElement {
  return (
    <G>
      <Path
        d="M68 176v-20q0-5 4-9l13-17q4-5 11-5h50q7 0 12 5l19 17 25 5q8 2 8 10v14z"
        fill={fixedColors.route}
      />
      <Path d="M85 148l9-14q1-2 4-2h22v16zM126 132h19q4 0 7 3l14 13h-40z" fill={PAINT.surface} />
      <HazardLight x={69} y={158} radius={3.5} />
      <HazardLight x={207} y={160} radius={3.5} />
      <Wheel x={98} y={176} radius={12} />
      <Wheel x={180} y={176} radius={12} />
    </G>
  );
}

function TowTruck(): ReactElement {
  return (
    <G>
      <Rect x={62} y={196} width={180} height={18} rx={4} fill={PAINT.outline} />
      <Path d="M34 199l10-10h176v-42h8v52z" fill={PAINT.primaryText} />
      <HazardLight x={258} y={126} radius={7} />
      <Path d="M234 214v-78q0-8 8-8h42q8 0 12 7l20 35q4 6 4 13v31z" fill={PAINT.primary} />
      <Path d="M258 139h24q4 0 6 4l16 28h-46z" fill={PAINT.surface} />
      <Path d="M234 186h70M258 178h10" stroke={PAINT.onPrimary} strokeWidth={3} />
      <Rect x={310} y={183} width={10} height={9} rx={2} fill={fixedColors.white} />
      <Rect x={302} y={204} width={23} height={11} rx={3} fill={PAINT.onSurfaceVariant} />
      <Wheel x={96} y={214} radius={17} />
      <Wheel x={135} y={214} radius={17} />
      <Wheel x={276} y={214} radius={17} />
    </G>
  );
}

/** A flatbed carrying a car with its hazard lights on. It grows to the space that is left. */
export function TowIllustration(): ReactElement {
  return (
    <View aria-hidden className="min-h-24 grow self-stretch">
      <Svg viewBox="0 0 360 270" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Skyline />
        <TowTruck />
        <Car />
      </Svg>
    </View>
  );
}
