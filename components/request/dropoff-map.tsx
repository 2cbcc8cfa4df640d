import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddressDetailField } from "@/components/location/address-detail-field";
import { ConfirmPinButton } from "@/components/location/confirm-pin-button";
import { LookupNotice } from "@/components/location/lookup-notice";
import { PinAddress } from "@/components/location/pin-address";
import { PinHint } from "@/components/location/pin-hint";
import { PinMap } from "@/components/location/pin-map";
import { SearchButton } from "@/components/location/search-button";
import { MapScreen } from "@/components/map/map-screen";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { usePinAddress } from "@/hooks/use-geocoding";
import { useRequestDraft } from "@/hooks/use-request-draft";
import { useRouteLookup } from "@/hooks/use-route";
import type { Coordinates, RoadRoute } from "@/lib/api/generated";
import { formatDistance } from "@/lib/i18n/format";
import { isSamePosition } from "@/lib/coordinates";
import { createRequestLocation, type Pin, requiresConfirmation } from "@/lib/request-draft/pin";
import { isRouteTooLong } from "@/lib/request-draft/request-input";

function DistancePill({ route }: { route: RoadRoute }): ReactElement {
  return (
    <Pill
      label={formatDistance(route.distanceKm, route.isEstimated)}
      color={isRouteTooLong(route) ? "error" : "info"}
      icon="map-marker-distance"
    />
  );
}

interface DropoffMapProps {
  header: ReactElement;
  pickup: Coordinates;
  pin: Pin;
}

export function DropoffMap({ header, pickup, pin }: DropoffMapProps): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDropoff } = useRequestDraft();
  const isAtPickup = isSamePosition(pin, pickup);
  const addressLookup = usePinAddress(pin);
  const routeLookup = useRouteLookup(pickup, isAtPickup ? undefined : pin);
  const address = addressLookup.data;
  const route = routeLookup.data;
  const isTooFar = route !== undefined && isRouteTooLong(route);

  function confirmDropoff(): void {
    if (address) {
      updateDropoff({ confirmed: createRequestLocation(pin, address, draft.dropoff.detail) });
    }
  }

  return (
    <MapScreen
      header={header}
      map={
        <PinMap
          kind="dropoff"
          pin={pin}
          focus={requiresConfirmation(pin) ? [pin] : [pickup, pin, ...(route?.geometry ?? [])]}
          otherMarkers={[{ kind: "vehicle", coordinates: pickup }]}
          route={routeLookup.lastData}
          onMove={(movedPin) => updateDropoff({ pin: movedPin })}
        />
      }
      overlay={<SearchButton onPress={() => updateDropoff({ searchText: "" })} />}
      footer={
        <ConfirmPinButton
          label={t("request.dropoff.confirm")}
          pin={pin}
          isDisabled={!address || !route || isTooFar}
          onConfirm={confirmDropoff}
        />
      }
    >
      <PinAddress
        pin={pin}
        lookup={addressLookup}
        trailing={routeLookup.lastData && <DistancePill route={routeLookup.lastData} />}
      />
      <LookupNotice lookups={[addressLookup, routeLookup]} />
      {isTooFar && <Notice tone="error" message={t("errors.route_too_long")} />}
      {isAtPickup && (
        <Notice tone="info" icon="gesture-tap" message={t("request.dropoff.movePin")} />
      )}
      {!isTooFar && !isAtPickup && (
        <>
          <AddressDetailField
            value={draft.dropoff.detail}
            onChange={(detail) => updateDropoff({ detail })}
          />
          <PinHint pin={pin} />
        </>
      )}
    </MapScreen>
  );
}
