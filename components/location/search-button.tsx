import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

/** Lies over a map in the shape of the search field that it opens. */
export function SearchButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t("location.search.label")}
      onPress={() => onPress()}
      className="min-h-[54px] flex-row items-center gap-2 rounded-control border border-outline bg-surface px-4 active:opacity-80"
    >
      <Icon name="magnify" color="onSurfaceVariant" />
      <Text color="onSurfaceVariant" className="flex-1" numberOfLines={1} isCompact>
        {t("location.search.label")}
      </Text>
    </Pressable>
  );
}
