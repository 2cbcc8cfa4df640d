import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

const MIN_LABELLED_STEP_WIDTH = 74;

function StepBadge({ index, currentIndex }: { index: number; currentIndex: number }): ReactElement {
  const badgeClassName = "mx-1 h-7 w-7 items-center justify-center rounded-full";
  if (index < currentIndex) {
    return (
      <View className={`${badgeClassName} bg-primary/20`}>
        <Icon name="check" color="primaryText" size={16} />
      </View>
    );
  }
  const isCurrent = index === currentIndex;
  return (
    <View className={`${badgeClassName} ${isCurrent ? "bg-primary" : "bg-surfaceVariant"}`}>
      <Text variant="captionStrong" color={isCurrent ? "onPrimary" : "onSurfaceVariant"} isCompact>
        {index + 1}
      </Text>
    </View>
  );
}

function Connector({
  isVisible,
  isReached,
}: {
  isVisible: boolean;
  isReached: boolean;
}): ReactElement {
  return (
    <View
      className={`h-0.5 flex-1 ${isReached ? "bg-primary" : "bg-outline"} ${isVisible ? "" : "opacity-0"}`}
    />
  );
}

/** Numbered steps of a form or a job. Where the labels do not all fit, it names the current step. */
export function Stepper({
  labels,
  currentIndex,
}: {
  labels: string[];
  currentIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showsEveryLabel = width / labels.length >= MIN_LABELLED_STEP_WIDTH * fontScale;
  const progress = t("common.stepProgress", {
    step: currentIndex + 1,
    total: labels.length,
    label: labels[currentIndex],
  });

  return (
    <View accessible aria-label={progress} className="gap-1">
      <View className="flex-row">
        {labels.map((label, index) => (
          <View key={label} className="flex-1 gap-1">
            <View className="flex-row items-center">
              <Connector isVisible={index > 0} isReached={index <= currentIndex} />
              <StepBadge index={index} currentIndex={currentIndex} />
              <Connector isVisible={index < labels.length - 1} isReached={index < currentIndex} />
            </View>
            {showsEveryLabel && (
              <Text
                variant={index === currentIndex ? "captionStrong" : "caption"}
                color={index === currentIndex ? "onSurface" : "onSurfaceVariant"}
                className="-mx-2 text-center"
                isCompact
              >
                {label}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!showsEveryLabel && (
        <Text variant="captionStrong" className="text-center">
          {progress}
        </Text>
      )}
    </View>
  );
}
