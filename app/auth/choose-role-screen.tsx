import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Logo } from "@/components/logo";
import { SuspensionNotice } from "@/components/suspension-notice";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Option } from "@/components/ui/option";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSignOutMutation } from "@/hooks/use-auth";
import { useCurrentUser } from "@/hooks/use-session";
import { useStoredState } from "@/hooks/use-stored-value";
import { navigateTo } from "@/lib/navigation/navigation";

const ROLES = [
  { role: "driver", icon: "steering", color: "info" },
  { role: "professional", icon: "tow-truck", color: "primaryText" },
] as const;

type SelectableRole = (typeof ROLES)[number]["role"];

export function ChooseRoleScreen(): ReactElement {
  const { t } = useTranslation();
  const isSuspended = useCurrentUser().suspensionReason !== null;
  const signOut = useSignOutMutation();
  const [selectedRole = "driver", setSelectedRole] = useStoredState<SelectableRole>("role");
  const signOutButton = (
    <Button
      label={t("auth.role.otherNumber")}
      variant="text"
      isBusy={signOut.isPending}
      onPress={signOut.mutate}
    />
  );

  if (isSuspended) {
    return (
      <Screen footer={signOutButton}>
        <SuspensionNotice />
        <Button
          label={t("account.deletion.title")}
          variant="dangerText"
          onPress={() => navigateTo({ name: "DeleteAccount" })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <View className="px-4 py-3">
          <Logo />
        </View>
      }
      footer={
        <Button
          label={t("common.next")}
          onPress={() => navigateTo({ name: "ProfileSetup", params: { role: selectedRole } })}
        />
      }
    >
      <Text role="heading" variant="display" className="mt-4">
        {t("auth.role.title")}
      </Text>
      <Text color="onSurfaceVariant" className="mb-3">
        {t("auth.role.hint")}
      </Text>
      {ROLES.map(({ role, icon, color }) => (
        <Option
          key={role}
          label={t(`auth.role.${role}`)}
          description={t(`auth.role.${role}Hint`)}
          leading={<IconTile icon={icon} color={color} size={56} />}
          isSelected={role === selectedRole}
          onPress={() => setSelectedRole(role)}
          className="min-h-24"
        />
      ))}
      {signOutButton}
    </Screen>
  );
}
