import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";

interface AddPhotoButtonProps {
  label: string;
  hint?: string;
  isInvalid: boolean;
  onPress(): void;
}

export function AddPhotoButton({
  label,
  hint,
  isInvalid,
  onPress,
}: AddPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t("photos.addTo", { label })}
      accessibilityHint={hint}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 rounded-control border border-dashed bg-surface p-3.5 active:opacity-70 ${isInvalid ? "border-error" : "border-onSurfaceVariant/50"}`}
    >
      <IconTile icon="camera-plus" />
      <View className="flex-1">
        <Text variant="bodyStrong" color="primaryText">
          {t("photos.add")}
        </Text>
        {hint ? (
          <Text variant="small" color="onSurfaceVariant">
            {hint}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
