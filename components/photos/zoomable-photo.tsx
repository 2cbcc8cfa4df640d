import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { fitContainer, ResumableZoom, type SwipeDirection } from "react-native-zoom-toolkit";
import { EmptyState } from "@/components/ui/empty-state";
import { usePhotoSource } from "@/hooks/use-documents";
import { useTheme } from "@/hooks/use-theme";
import type { LabelledPhoto } from "./document-image";

const MAX_ZOOM_SCALE = 4;

interface ZoomablePhotoProps {
  photo: LabelledPhoto;
  onSwipe(direction: SwipeDirection): void;
}

/** Fills its parent, and zooms by pinch and double tap. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = usePhotoSource(photo);
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        picture="image-off-outline"
        color="warning"
        title={t("common.loadFailed")}
        message={t("common.offlineHint")}
        action={{ label: t("common.retry"), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      {aspectRatio === undefined && (
        <ActivityIndicator
          aria-label={t("common.loading")}
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE} onSwipe={onSwipe}>
        <Image
          accessible
          accessibilityLabel={photo.label}
          testID="zoomable-photo"
          source={source}
          cachePolicy="memory"
          contentFit="contain"
          // The full resolution keeps a document's small print legible when zoomed.
          allowDownscaling={false}
          style={aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize}
          onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
          onError={() => setHasFailed(true)}
        />
      </ResumableZoom>
    </View>
  );
}
