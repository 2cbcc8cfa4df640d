import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { DocumentImage, type LabelledPhoto } from "./document-image";
import { PhotoViewer } from "./photo-viewer";

interface PhotoGridProps {
  photos: LabelledPhoto[];
  columnCount?: number;
  showsLabels?: boolean;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos, columnCount = 3, showsLabels }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  // Rounded down, so that a rounding error never wraps the last column.
  const widthPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <Pressable
          key={`${index}-${photo.documentId}`}
          role="button"
          aria-label={t("photos.open", { label: photo.label })}
          onPress={() => setOpenIndex(index)}
          className="gap-1 p-1 active:opacity-70"
          style={{ width: `${widthPercent}%` }}
        >
          <DocumentImage {...photo} className="aspect-[4/3] w-full rounded-control" />
          {showsLabels && (
            <Text variant="small" color="onSurfaceVariant" className="text-center" isCompact>
              {photo.label}
            </Text>
          )}
        </Pressable>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
