import { TabActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { navigationRef } from "@/lib/navigation/navigation";
import type { ScreenDefinition } from "./screen-definition";

interface TabBarProps {
  screens: ScreenDefinition[];
  focusedName: string | undefined;
}

export function TabBar({ screens, focusedName }: TabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabs = screens.flatMap(({ name, tab }) => (tab ? [{ name, ...tab }] : []));
  if (!tabs.some(({ name }) => name === focusedName)) return null;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-outline bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ name, labelKey, icon }) => {
        const color = name === focusedName ? "primaryText" : "onSurfaceVariant";
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={name === focusedName}
            className="min-h-14 min-w-12 shrink grow items-center justify-center gap-0.5 py-2 active:opacity-60"
            onPress={() => navigationRef.dispatch(TabActions.jumpTo(name))}
          >
            <Icon name={icon} color={color} />
            <Text variant="captionStrong" color={color} numberOfLines={1} isCompact>
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
