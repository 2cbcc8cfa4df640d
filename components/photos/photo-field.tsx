import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { FieldError } from "@/components/ui/field-error";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { usePhotoUpload } from "@/hooks/use-documents";
import { useServices } from "@/hooks/use-runtime";
import type { DocumentKind } from "@/lib/api/generated";
import { translateError } from "@/lib/i18n/error-messages";
import { createUploadedPhoto, type Photo } from "@/lib/photos";
import { AddPhotoButton } from "./add-photo-button";
import { PhotoRow } from "./photo-row";
import { PhotoSourceSheet } from "./photo-source-sheet";

interface PhotoFieldProps {
  label: string;
  hint?: string;
  kind: DocumentKind;
  maxCount?: number;
  value: Photo[];
  onChange(photos: Photo[]): void;
  errorCode?: string;
}

/** Picks photos and uploads them one at a time, which suits a weak signal. */
export function PhotoField({
  label,
  hint,
  kind,
  maxCount = 1,
  value: photos,
  onChange,
  errorCode,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const [pickIndex, setPickIndex] = useState<number | null>(null);
  const uploadIndex = photos.findIndex(({ documentId }) => documentId === null);
  const uploadUri = photos[uploadIndex]?.uri ?? null;

  /** Also deletes the file of the photo at `index`, so that no private document stays on the disk. */
  function splicePhoto(index: number, ...replacements: Photo[]): void {
    const previousUri = photos[index]?.uri;
    onChange([...photos.slice(0, index), ...replacements, ...photos.slice(index + 1)]);
    if (previousUri) imagePicker.deleteImage(previousUri);
  }

  function openSourceSheet(index: number): void {
    Keyboard.dismiss();
    setPickIndex(index);
  }

  const upload = usePhotoUpload({
    kind,
    uri: uploadUri,
    onUploaded: (documentId) => splicePhoto(uploadIndex, createUploadedPhoto(documentId)),
  });

  return (
    <View className="gap-2">
      <Text variant="smallStrong">{label}</Text>
      {photos.map((photo, index) => (
        <PhotoRow
          key={index}
          photo={{ ...photo, label: maxCount > 1 ? `${label} ${index + 1}` : label }}
          upload={index === uploadIndex ? upload : undefined}
          onReplace={() => openSourceSheet(index)}
          onRemove={() => splicePhoto(index)}
        />
      ))}
      {upload.error && (
        <Notice
          tone="error"
          message={translateError(upload.error)}
          action={{ label: t("photos.retry"), onPress: upload.retry }}
        />
      )}
      {photos.length < maxCount && (
        <AddPhotoButton
          label={label}
          hint={hint}
          isInvalid={errorCode !== undefined && photos.length === 0}
          onPress={() => openSourceSheet(photos.length)}
        />
      )}
      <FieldError code={errorCode} />
      {pickIndex !== null && (
        <PhotoSourceSheet
          title={label}
          onClose={() => setPickIndex(null)}
          onPick={(uri) => {
            splicePhoto(pickIndex, { uri, documentId: null });
            setPickIndex(null);
          }}
        />
      )}
    </View>
  );
}
