import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { ProgressBar } from "@/components/progress-bar";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { PhotoUpload } from "@/hooks/use-documents";
import { DocumentImage, type LabelledPhoto } from "./document-image";
import { PhotoViewer } from "./photo-viewer";

interface PhotoRowProps {
  photo: LabelledPhoto;
  /** Set for the one photo that is being uploaded. */
  upload?: PhotoUpload;
  onReplace(): void;
  onRemove(): void;
}

function UploadStatus({ photo, upload }: Pick<PhotoRowProps, "photo" | "upload">): ReactElement {
  const { t } = useTranslation();
  if (photo.documentId) {
    return (
      <View className="flex-row items-center gap-1.5">
        <Icon name="check-circle" color="success" size={18} />
        <Text variant="smallStrong" color="success" className="shrink">
          {t("photos.uploaded")}
        </Text>
      </View>
    );
  }
  if (!upload) {
    return (
      <Text variant="small" color="onSurfaceVariant">
        {t("photos.queued")}
      </Text>
    );
  }
  if (upload.error) {
    return (
      <Text variant="smallStrong" color="error">
        {t("photos.failed")}
      </Text>
    );
  }

  const percent = Math.round(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <Text variant="small" color="onSurfaceVariant" isTabular>
        {t("photos.uploading", { percent })}
      </Text>
      <ProgressBar fraction={upload.progress} color="primary" />
    </View>
  );
}

export function PhotoRow({ photo, upload, onReplace, onRemove }: PhotoRowProps): ReactElement {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { label } = photo;
  return (
    <View className="flex-row items-center rounded-control border border-outline bg-surface py-2 pl-2">
      <Pressable
        role="button"
        aria-label={t("photos.open", { label })}
        onPress={() => setIsViewerOpen(true)}
        className="active:opacity-70"
      >
        <DocumentImage {...photo} className="h-14 w-[72px] rounded-lg" />
      </Pressable>
      <View className="flex-1 pl-3">
        <UploadStatus photo={photo} upload={upload} />
      </View>
      <IconButton
        icon="camera-retake-outline"
        color="onSurfaceVariant"
        accessibilityLabel={t("photos.replace", { label })}
        onPress={onReplace}
      />
      <IconButton
        icon="delete-outline"
        color="onSurfaceVariant"
        accessibilityLabel={t("photos.remove", { label })}
        onPress={onRemove}
      />
      {isViewerOpen && <PhotoViewer photos={[photo]} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}
