import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-runtime";
import type { ImageSource } from "@/lib/services/image-picker";

type PickFailure = "denied" | "blocked" | "failed";

function PickFailureNotice({ failure }: { failure: PickFailure }): ReactElement {
  const { t } = useTranslation();
  const { linking } = useServices();
  const message = t(`photos.pickFailures.${failure}`);
  useAnnouncement(message);
  const settingsAction = { label: t("common.openSettings"), onPress: () => linking.openSettings() };
  return (
    <Notice
      tone="warning"
      icon="camera-off"
      message={message}
      action={failure === "blocked" ? settingsAction : undefined}
    />
  );
}

interface PhotoSourceSheetProps {
  title: string;
  onPick(uri: string): void;
  onClose(): void;
}

export function PhotoSourceSheet({ title, onPick, onClose }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const [pickedUri, setPickedUri] = useState<string | null>(null);

  // An upload can finish while the camera is open, which outdates the `onPick` of the tap.
  const handlePick = useEffectEvent(onPick);
  useEffect(() => {
    if (pickedUri) handlePick(pickedUri);
  }, [pickedUri]);

  async function pickImage(source: ImageSource): Promise<void> {
    setFailure(null);
    try {
      const result = await imagePicker.pickImage(source);
      if (result.status === "picked") setPickedUri(result.uri);
      else if (result.status !== "cancelled") setFailure(result.status);
    } catch {
      setFailure("failed");
    }
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {failure && <PickFailureNotice failure={failure} />}
      <MenuGroup>
        <MenuRow
          icon="camera"
          color="primaryText"
          label={t("photos.camera")}
          onPress={() => pickImage("camera")}
        />
        <MenuRow
          icon="image-multiple"
          color="info"
          label={t("photos.gallery")}
          onPress={() => pickImage("gallery")}
        />
      </MenuGroup>
    </Sheet>
  );
}
