import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { Easing, useAnimatedProps, withTiming } from "react-native-reanimated";
import Svg, { Circle, G } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { SECOND_MS } from "@/constants/time";
import { useRemainingSeconds } from "@/hooks/use-server-time";
import { useTheme } from "@/hooks/use-theme";
import type { IncomingRequest } from "@/lib/api/generated";
import { getDeadline } from "@/lib/jobs/incoming-requests";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 36, cy: 36, r: 33, strokeWidth: 6, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CountdownRingProps {
  request: IncomingRequest;
  isSmall?: boolean;
}

/** The seconds left to answer `request`, or left in the driver's search once the offer is sent. */
export function CountdownRing({ request, isSmall }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deadline = getDeadline(request);
  const remainingSeconds = useRemainingSeconds(deadline);
  const totalSeconds = (Date.parse(deadline) - Date.parse(request.notifiedAt)) / SECOND_MS;
  const elapsedLength = CIRCUMFERENCE * Math.max(0, 1 - remainingSeconds / totalSeconds);
  // With the system's reduced-motion setting, withTiming jumps to its target.
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(elapsedLength, { duration: SECOND_MS, easing: Easing.linear }),
  }));
  const size = isSmall ? 44 : 72;

  return (
    <View
      accessible
      role="timer"
      aria-label={t("jobs.incoming.secondsLeft", { count: remainingSeconds })}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Circle {...RING} stroke={colors.outline} />
        <G transform="rotate(-90 36 36)">
          <AnimatedCircle
            {...RING}
            stroke={request.offer ? colors.success : colors.primary}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={animatedProps}
          />
        </G>
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant={isSmall ? "smallStrong" : "title"} isCompact isTabular>
          {remainingSeconds}
        </Text>
      </View>
    </View>
  );
}
