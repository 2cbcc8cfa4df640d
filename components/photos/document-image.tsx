import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { usePhotoSource } from "@/hooks/use-documents";
import { useIsOnline } from "@/hooks/use-is-online";
import type { Photo } from "@/lib/photos";

export interface LabelledPhoto extends Partial<Photo> {
  label: string;
}

interface DocumentImageProps extends LabelledPhoto {
  /** Gives the size and the corner radius. */
  className: string;
}

/** A photo cropped to fill its frame, over a placeholder. */
export function DocumentImage({ label, className, ...photo }: DocumentImageProps): ReactElement {
  const source = usePhotoSource(photo);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`items-center justify-center overflow-hidden bg-surfaceVariant ${className}`}
    >
      <Icon name={hasFailed ? "image-off-outline" : "image-outline"} color="onSurfaceVariant" />
      <Image
        // A reconnection repeats a failed download.
        key={String(isOnline)}
        testID="document-image"
        source={source}
        // Documents are private, so they are never written to the disk cache.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}
