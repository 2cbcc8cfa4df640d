import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { goBack } from "@/lib/navigation/navigation";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export function BackButton({
  onPress = goBack,
  isFloating,
}: {
  onPress?(): void;
  isFloating?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-left"
      accessibilityLabel={t("common.back")}
      onPress={onPress}
      isFloating={isFloating}
    />
  );
}

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
  onBack?(): void;
}

/** The header of a flow step. */
export function Header({ title, trailing, onBack }: HeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <BackButton onPress={onBack} />
      <Text role="heading" variant="heading" className="flex-1 text-center" isCompact>
        {title}
      </Text>
      <View className="min-w-12 flex-row items-center justify-center">{trailing}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large header of a visible tab. */
export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-1 pt-4">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="display" isCompact>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
