import type { ReactElement } from "react";
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/use-theme";
import type { VehicleClass, WheelPosition } from "@/lib/api/generated";
import { listWheelPositions } from "@/lib/request-draft/request-input";

const WHEEL_WIDTH = 14;
const HALO_WIDTH = 5;
const WHEEL_FRAMES: Record<WheelPosition, { x: number; y: number; height: number }> = {
  front_left: { x: 6, y: 27, height: 32 },
  front_right: { x: 80, y: 27, height: 32 },
  rear_left: { x: 6, y: 109, height: 32 },
  rear_right: { x: 80, y: 109, height: 32 },
  front: { x: 43, y: 6, height: 44 },
  rear: { x: 43, y: 118, height: 44 },
};

function CarBody(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M16 66l-7 3v4l7-1zM84 66l7 3v4l-7-1z" />
      <Path d="M16 38C16 14 28 6 50 6s34 8 34 32v100c0 18-10 24-34 24s-34-6-34-24z" />
      <G stroke="none" fill={colors.info} opacity={0.4}>
        <Path d="M23 56q27-15 54 0l-6 21q-21-7-42 0z" />
        <Path d="M30 124q20 5 40 0l5 16q-25 10-50 0z" />
        <Path d="M21 68l5 14v38l-5 10zM79 68l-5 14v38l5 10z" />
      </G>
      <Path d="M36 18l-3 24M64 18l3 24" fill="none" opacity={0.4} />
      <Path
        d="M22 23q3-8 10-10M78 23q-3-8-10-10"
        fill="none"
        stroke={colors.warning}
        strokeWidth={3}
      />
      <Path
        d="M23 152q4 4 11 5M77 152q-4 4-11 5"
        fill="none"
        stroke={colors.error}
        strokeWidth={3}
      />
    </>
  );
}

function MotorcycleBody(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Path d="M18 56l18-8h28l18 8M29 100h42" fill="none" strokeWidth={4} />
      <Path d="M30 50l-4-9M70 50l4-9" fill="none" />
      <Ellipse cx={24} cy={38} rx={6} ry={3} />
      <Ellipse cx={76} cy={38} rx={6} ry={3} />
      <Rect x={63} y={108} width={6} height={36} rx={3} />
      <Path d="M39 52V42q11-12 22 0v10z" />
      <Path d="M43 86h14l5 22-5 26H43l-5-26z" />
      <Path d="M50 53c20 0 17 22 8 36H42c-9-14-12-36 8-36z" />
      <Ellipse cx={50} cy={66} rx={3.5} ry={3.5} />
      <Path d="M45 41q5-3 10 0" fill="none" stroke={colors.warning} strokeWidth={3} />
      <Path d="M46 131h8" stroke={colors.error} strokeWidth={3} />
    </>
  );
}

interface VehicleTopViewProps {
  vehicleClass: VehicleClass;
  selectedWheel: WheelPosition | undefined;
}

/** The vehicle from above with its front at the top. */
export function VehicleTopView({ vehicleClass, selectedWheel }: VehicleTopViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={100} height={168}>
      {listWheelPositions(vehicleClass).map((position) => (
        <Rect
          key={position}
          {...WHEEL_FRAMES[position]}
          width={WHEEL_WIDTH}
          rx={5}
          fill={position === selectedWheel ? colors.primary : colors.onSurfaceVariant}
          stroke={position === selectedWheel ? colors.primary : "none"}
          strokeOpacity={0.3}
          strokeWidth={2 * HALO_WIDTH}
        />
      ))}
      <G
        fill={colors.surfaceVariant}
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {vehicleClass === "motorcycle" ? <MotorcycleBody /> : <CarBody />}
      </G>
    </Svg>
  );
}
