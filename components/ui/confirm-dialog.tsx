import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { Button } from "./button";
import { ErrorNotice } from "./notice";
import { Text } from "./text";

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm(): void;
  onDismiss(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: Error | null;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onDismiss,
  isDestructive,
  isBusy,
  error = null,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={!isBusy}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.dismiss")}
        style={{ padding: 24 }}
        contentContainerStyle={{ flexShrink: 1, shadowOpacity: 0 }}
      >
        <View
          role="alertdialog"
          className="shrink gap-1 rounded-sheet border border-outline bg-surface px-5 pb-2 pt-5"
        >
          <ScrollView contentContainerClassName="gap-3 pb-4">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="onSurfaceVariant">{message}</Text>
            {children}
            <ErrorNotice error={error} />
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button
            label={dismissLabel ?? t("common.cancel")}
            variant="text"
            isDisabled={isBusy}
            onPress={onDismiss}
          />
        </View>
      </Modal>
    </Portal>
  );
}
