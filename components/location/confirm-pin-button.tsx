import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { type Pin, requiresConfirmation } from "@/lib/request-draft/pin";

interface ConfirmPinButtonProps {
  label: string;
  pin: Pin;
  isDisabled: boolean;
  onConfirm(): void;
}

/** Asks first when `pin` still lies in the middle of a city, district or road. */
export function ConfirmPinButton({
  label,
  pin,
  isDisabled,
  onConfirm,
}: ConfirmPinButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmPin(): void {
    Keyboard.dismiss();
    if (requiresConfirmation(pin)) setIsDialogVisible(true);
    else onConfirm();
  }

  return (
    <>
      <Button label={label} isDisabled={isDisabled} onPress={confirmPin} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t("location.approximatePin.question")}
        message={t("location.approximatePin.consequence")}
        confirmLabel={t("location.approximatePin.confirm")}
        dismissLabel={t("location.approximatePin.adjust")}
        onConfirm={onConfirm}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
