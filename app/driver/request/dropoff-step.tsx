import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlaceRow } from "@/components/location/place-row";
import { PlaceSearch } from "@/components/location/place-search";
import { DropoffMap } from "@/components/request/dropoff-map";
import { StepHeader } from "@/components/request/step-header";
import { Text } from "@/components/ui/text";
import { useRecentDropoffsQuery } from "@/hooks/use-recent-dropoffs";
import { useRequestDraft } from "@/hooks/use-request-draft";
import type { Coordinates, Place } from "@/lib/api/generated";
import { createPlaceSelection } from "@/lib/request-draft/draft";
import { convertDropoffToPlace } from "@/lib/request-draft/pin";

/** Only a shortcut, so it shows nothing while it loads or when it fails. */
function RecentDropoffs({ onSelect }: { onSelect(place: Place): void }): ReactElement | null {
  const { t } = useTranslation();
  const { data: dropoffs = [] } = useRecentDropoffsQuery();
  if (dropoffs.length === 0) return null;

  return (
    <>
      <Text role="heading" variant="smallStrong" color="onSurfaceVariant" className="pt-1">
        {t("request.dropoff.recent")}
      </Text>
      {dropoffs.map((dropoff) => (
        <PlaceRow
          key={`${dropoff.address} ${dropoff.lat} ${dropoff.lng}`}
          icon="history"
          title={dropoff.address}
          subtitle={dropoff.area}
          onPress={() => onSelect(convertDropoffToPlace(dropoff))}
        />
      ))}
    </>
  );
}

export function DropoffStep({
  pickup,
  onBack,
}: {
  pickup: Coordinates;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDropoff } = useRequestDraft();
  const { pin, searchText } = draft.dropoff;
  const isSearchOpen = searchText !== undefined;

  function goBack(): void {
    if (isSearchOpen && pin) updateDropoff({ searchText: undefined });
    else onBack();
  }

  function openMap(): void {
    updateDropoff({ pin: pin ?? { lat: pickup.lat, lng: pickup.lng }, searchText: undefined });
  }

  const header = <StepHeader service="tow" step="dropoff" onBack={goBack} />;
  if (isSearchOpen || !pin) {
    return (
      <PlaceSearch
        header={header}
        location={draft.dropoff}
        position={pickup}
        onChange={updateDropoff}
        onOpenMap={openMap}
      >
        <PlaceRow
          icon="map-marker-radius"
          color="info"
          title={t("location.search.chooseOnMap")}
          onPress={openMap}
        />
        <RecentDropoffs onSelect={(place) => updateDropoff(createPlaceSelection(place))} />
      </PlaceSearch>
    );
  }
  return <DropoffMap header={header} pickup={pickup} pin={pin} />;
}
