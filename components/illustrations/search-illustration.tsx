import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import { Icon } from "@/components/ui/icon";
import { useTheme } from "@/hooks/use-theme";

const DIAMETER = 200;
const PULSE_DURATION_MS = 2800;

/** `phase` is the fraction of a cycle by which this ring is ahead. */
function PulseRing({ phase }: { phase: number }): ReactElement {
  const { colors } = useTheme();
  const cycle = useSharedValue(0);
  useEffect(() => {
    cycle.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [cycle]);
  const pulseStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + phase) % 1;
    return { opacity: 0.45 * (1 - progress), transform: [{ scale: 0.3 + 0.7 * progress }] };
  });

  return (
    <Animated.View
      testID="search-pulse"
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: DIAMETER / 2, backgroundColor: colors.primary },
        pulseStyle,
      ]}
    />
  );
}

/** A radar over streets. It pulses during the search, unless the system asks for reduced motion. */
export function SearchIllustration({ isSearching }: { isSearching: boolean }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: DIAMETER, height: DIAMETER }}
    >
      <Svg width={DIAMETER} height={DIAMETER} viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
        <Circle cx={100} cy={100} r={99} fill={colors.surface} stroke={colors.outline} />
        <G fill="none" stroke={colors.surfaceVariant} strokeLinejoin="round">
          <Path d="M4 120l68-8 56-26 67-10M78 5l12 65 22 60 6 66" strokeWidth={8} />
          <Path
            d="M24 38l60 6 66-28M42 40l6 75-14 57M47 150l67 6 70-6M146 19l8 63 2 98M154 116l42 2M5 78l40-2"
            strokeWidth={3}
          />
        </G>
        <G fill="none" stroke={colors.primary} opacity={isSearching ? 0.45 : 0.25}>
          <Circle cx={100} cy={100} r={52} />
          <Circle cx={100} cy={100} r={76} strokeDasharray="3 5" />
        </G>
      </Svg>
      {isSearching && !isMotionReduced && (
        <>
          <PulseRing phase={0} />
          <PulseRing phase={0.5} />
        </>
      )}
      <View
        className={`h-16 w-16 items-center justify-center rounded-full ${isSearching ? "bg-primary" : "border-2 border-primary bg-surface"}`}
      >
        <Icon
          name={isSearching ? "hazard-lights" : "radar"}
          color={isSearching ? "onPrimary" : "primaryText"}
          size={34}
        />
      </View>
    </View>
  );
}
