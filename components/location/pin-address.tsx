import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Lookup } from "@/hooks/use-lookup";
import type { ReverseGeocodingResult } from "@/lib/api/generated";
import { formatCoordinates } from "@/lib/coordinates";
import type { Pin } from "@/lib/request-draft/pin";

export function AddressSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[18px] w-2/3" />
      <SkeletonBlock className="h-3 w-1/2" />
    </Skeleton>
  );
}

interface PinAddressProps {
  pin: Pin;
  lookup: Lookup<ReverseGeocodingResult>;
  trailing: ReactNode;
}

/** The address of `pin`. The last one stays in a muted colour until the current one arrives. */
export function PinAddress({ pin, lookup, trailing }: PinAddressProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(lookup.data?.title);
  if (!lookup.lastData && !lookup.error) return <AddressSkeleton />;

  const { title, subtitle } = lookup.lastData ?? {
    title: t("location.unnamedPin"),
    subtitle: formatCoordinates(pin),
  };
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="max-w-full">
        <Text variant="heading" color={lookup.data ? "onSurface" : "onSurfaceVariant"}>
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
