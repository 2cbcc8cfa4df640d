import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-runtime";
import { useToast } from "@/hooks/use-toast";

interface MissingAppDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** The number or address that the missing app would have received. */
  value: string;
  onDismiss(): void;
}

export function MissingAppDialog({ value, ...dialogProps }: MissingAppDialogProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();

  async function copyValue(): Promise<void> {
    await sharing.copyText(value);
    dialogProps.onDismiss();
    showToast(t("common.copied"));
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={t("common.copy")}
      dismissLabel={t("common.close")}
      onConfirm={copyValue}
    >
      <Text variant="heading" selectable>
        {value}
      </Text>
    </ConfirmDialog>
  );
}
