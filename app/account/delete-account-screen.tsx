import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Header } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useDeleteAccountMutation } from "@/hooks/use-privacy";

const CONSEQUENCES = [
  { key: "immediate", icon: "logout", color: "warning" },
  { key: "erased", icon: "delete-clock", color: "error" },
  { key: "kept", icon: "star-outline", color: "info" },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<Header title={t("account.deletion.title")} />}
      footer={
        <Button
          label={t("account.deletion.action")}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Text variant="title">{t("account.deletion.heading")}</Text>
      {CONSEQUENCES.map(({ key, icon, color }) => (
        <Card key={key} className="flex-row gap-3">
          <IconTile icon={icon} color={color} />
          <View className="flex-1 gap-0.5">
            <Text variant="bodyStrong">{t(`account.deletion.${key}`)}</Text>
            <Text variant="small" color="onSurfaceVariant">
              {t(`account.deletion.${key}Hint`)}
            </Text>
          </View>
        </Card>
      ))}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("account.deletion.confirmTitle")}
        message={t("account.deletion.confirmMessage")}
        confirmLabel={t("account.deletion.confirm")}
        isBusy={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={deleteAccount.mutate}
        onDismiss={() => {
          deleteAccount.reset();
          setIsConfirming(false);
        }}
      />
    </Screen>
  );
}
