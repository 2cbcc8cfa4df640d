import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import type { IconName } from "@/constants/icons";
import type { Lookup } from "@/hooks/use-lookup";
import type { Place, PlaceKind } from "@/lib/api/generated";
import { LookupNotice } from "./lookup-notice";
import { PlaceRow } from "./place-row";

const SKELETON_ROW_COUNT = 4;

const PLACE_ICONS: Record<PlaceKind, IconName> = {
  city: "city-variant",
  district: "home-group",
  street: "road-variant",
  highway: "highway",
  fuel_station: "gas-station",
  repair_shop: "car-wrench",
  address: "map-marker",
  postcode: "mailbox",
  km_marker: "map-marker-distance",
  coordinates: "crosshairs-gps",
  fallback: "map-marker-question",
};

function PlacesSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="min-h-12 flex-row items-center gap-3">
          <SkeletonBlock className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-2/3" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

interface PlaceResultsProps {
  search: Lookup<Place[]>;
  onSelect(place: Place): void;
  onOpenMap?(): void;
}

export function PlaceResults({ search, onSelect, onOpenMap }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LookupNotice lookups={[search]} />
      {!search.lastData && !search.error && <PlacesSkeleton />}
      {search.lastData?.length === 0 && (
        <EmptyState
          picture="map-search"
          title={t("location.search.emptyTitle")}
          message={t("location.search.emptyMessage")}
          action={onOpenMap && { label: t("location.search.chooseOnMap"), onPress: onOpenMap }}
        />
      )}
      {search.lastData?.map((place) => (
        <PlaceRow
          key={`${place.label} ${place.lat} ${place.lng}`}
          icon={PLACE_ICONS[place.kind]}
          title={place.title}
          subtitle={
            place.kind === "fallback"
              ? t("location.search.unknownAddress", { area: place.subtitle })
              : place.subtitle
          }
          onPress={() => onSelect(place)}
        />
      ))}
    </>
  );
}
