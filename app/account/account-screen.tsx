import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PreferenceRow } from "@/components/account/preference-row";
import { SignOutButton } from "@/components/account/sign-out-button";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { TabHeader } from "@/components/ui/header";
import { Icon } from "@/components/ui/icon";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { usePreferences } from "@/hooks/use-preferences";
import { useCurrentUser } from "@/hooks/use-session";
import { maskPhone } from "@/lib/input/phone";
import { navigateTo } from "@/lib/navigation/navigation";

const ARTICLE_ROWS = [
  { article: "help", icon: "lifebuoy", color: "success" },
  { article: "terms", icon: "file-document", color: "warning" },
  { article: "privacy", icon: "shield-lock", color: "info" },
  { article: "credits", icon: "map", color: "tertiary" },
] as const;

function UserCard(): ReactElement {
  const { t } = useTranslation();
  const { name, phone } = useCurrentUser();
  return (
    <Card
      accessibilityLabel={t("account.editProfile", { name })}
      onPress={() => navigateTo({ name: "PersonalData" })}
      className="flex-row items-center gap-3"
    >
      <Avatar name={name ?? ""} isLarge />
      <View className="flex-1">
        <Text variant="heading">{name}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {maskPhone(phone ?? "")}
        </Text>
      </View>
      <Icon name="pencil-outline" color="onSurfaceVariant" />
    </Card>
  );
}

function SettingsMenu(): ReactElement {
  const { t } = useTranslation();
  const [preferences, updatePreferences] = usePreferences();
  const { status } = useNotificationPermission();
  return (
    <MenuGroup>
      <MenuRow
        icon="account"
        color="tertiary"
        label={t("account.personalData")}
        onPress={() => navigateTo({ name: "PersonalData" })}
      />
      <MenuRow
        icon="bell"
        color="warning"
        label={t("account.notifications.title")}
        value={t(status === "granted" ? "account.notifications.on" : "account.notifications.off")}
        onPress={() => navigateTo({ name: "Notifications" })}
      />
      <PreferenceRow
        icon="translate"
        color="info"
        title={t("account.language.title")}
        values={["system", "pt-BR", "en"]}
        selectedValue={preferences.language}
        getLabel={(language) => t(`account.language.${language}`)}
        onSelect={(language) => updatePreferences({ language })}
      />
      <PreferenceRow
        icon="theme-light-dark"
        color="primaryText"
        title={t("account.appearance.title")}
        values={["system", "dark", "light"]}
        selectedValue={preferences.appearance}
        getLabel={(appearance) => t(`account.appearance.${appearance}`)}
        onSelect={(appearance) => updatePreferences({ appearance })}
      />
    </MenuGroup>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t("account.title")} />}>
      <UserCard />
      <SettingsMenu />
      <MenuGroup>
        {ARTICLE_ROWS.map(({ article, icon, color }) => (
          <MenuRow
            key={article}
            icon={icon}
            color={color}
            label={t(`legal.${article}.title`)}
            onPress={() => navigateTo({ name: "Article", params: { article } })}
          />
        ))}
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="download"
          color="info"
          label={t("account.export.title")}
          onPress={() => navigateTo({ name: "DataExport" })}
        />
        <MenuRow
          icon="delete-outline"
          color="error"
          label={t("account.deletion.title")}
          onPress={() => navigateTo({ name: "DeleteAccount" })}
        />
      </MenuGroup>
      <SignOutButton />
      <Text variant="caption" color="onSurfaceVariant" className="text-center">
        {t("account.version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
