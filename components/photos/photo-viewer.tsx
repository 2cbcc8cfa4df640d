import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { SwipeDirection } from "react-native-zoom-toolkit";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import type { LabelledPhoto } from "./document-image";
import { ZoomablePhoto } from "./zoomable-photo";

interface PhotoViewerProps {
  photos: LabelledPhoto[];
  initialIndex?: number;
  onClose(): void;
}

function ViewerContent({
  photos,
  initialIndex = 0,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  useHardwareBack(onClose);

  const showNext = (): void => setIndex((index + 1) % photos.length);
  const showPrevious = (): void => setIndex((index + photos.length - 1) % photos.length);

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === "left") showNext();
    if (direction === "right") showPrevious();
  }

  const photo = photos[index];
  if (!photo) return null;

  const hasSeveralPhotos = photos.length > 1;
  return (
    <View
      aria-modal
      className="absolute inset-0 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="min-h-14 flex-row items-center px-1">
        <IconButton icon="close" accessibilityLabel={t("photos.close")} onPress={onClose} />
        <Text role="heading" variant="heading" className="flex-1 text-center" isCompact>
          {photo.label}
        </Text>
        <Text variant="small" color="onSurfaceVariant" className="w-12 text-center" isCompact>
          {hasSeveralPhotos && `${index + 1}/${photos.length}`}
        </Text>
      </View>
      <ZoomablePhoto key={index} photo={photo} onSwipe={handleSwipe} />
      <View className="flex-row items-center gap-3 px-4 py-3">
        {hasSeveralPhotos && (
          <IconButton
            icon="chevron-left"
            accessibilityLabel={t("photos.previous")}
            onPress={showPrevious}
            isFloating
          />
        )}
        <Text variant="small" color="onSurfaceVariant" className="flex-1 text-center" isCompact>
          {t("photos.zoomHint")}
        </Text>
        {hasSeveralPhotos && (
          <IconButton
            icon="chevron-right"
            accessibilityLabel={t("photos.next")}
            onPress={showNext}
            isFloating
          />
        )}
      </View>
    </View>
  );
}

/** Covers the screen while it is mounted. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <Portal>
      <ViewerContent {...props} />
    </Portal>
  );
}
