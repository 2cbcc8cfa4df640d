import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { AddressSkeleton } from "@/components/location/pin-address";
import { SearchButton } from "@/components/location/search-button";
import { MapScreen } from "@/components/map/map-screen";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";

/** The pick-up map's shape until the first GPS fix. The search already works. */
export function LocatingView({
  header,
  onSearch,
}: {
  header: ReactElement;
  onSearch(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <MapScreen
      header={header}
      map={
        <View className="flex-1 items-center justify-center gap-3 bg-surfaceVariant px-4 pt-8">
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text color="onSurfaceVariant" className="text-center">
            {t("location.locating")}
          </Text>
        </View>
      }
      overlay={<SearchButton onPress={onSearch} />}
      footer={<SkeletonBlock className="h-14" />}
    >
      <AddressSkeleton />
      <SkeletonBlock className="h-4 w-1/2" />
      <SkeletonBlock className="h-14" />
    </MapScreen>
  );
}
