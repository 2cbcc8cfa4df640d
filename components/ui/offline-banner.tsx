import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsOnline } from "@/hooks/use-is-online";
import { fixedColors } from "@/theme.config";
import { Icon } from "./icon";
import { Text } from "./text";

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View
      aria-live="polite"
      className="mx-4 my-1 flex-row items-center gap-2 rounded-control px-3 py-2.5"
      style={{ backgroundColor: fixedColors.offlineBanner }}
    >
      <Icon name="cloud-off-outline" color="onPrimary" size={20} />
      <Text variant="smallStrong" color="onPrimary" className="flex-1">
        {message ?? t("common.offline")}
      </Text>
    </View>
  );
}
