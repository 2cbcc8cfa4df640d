import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { EmergencySheet } from "./emergency-sheet";

interface EmergencyButtonProps {
  /** `icon` fits a header, and `floating` lies over a map. */
  variant?: "pill" | "icon" | "floating";
}

export function EmergencyButton({ variant = "pill" }: EmergencyButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t("emergency.title");

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      {variant === "pill" ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={openSheet}
          className="min-h-12 justify-center active:opacity-60"
        >
          <Pill label={label} color="error" icon="phone-alert" />
        </Pressable>
      ) : (
        <IconButton
          icon="phone-alert"
          color="error"
          accessibilityLabel={label}
          isFloating={variant === "floating"}
          onPress={openSheet}
        />
      )}
      <EmergencySheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
