import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { AddressDetailField } from "@/components/location/address-detail-field";
import { ConfirmPinButton } from "@/components/location/confirm-pin-button";
import { LookupNotice } from "@/components/location/lookup-notice";
import { PinAddress } from "@/components/location/pin-address";
import { PinHint } from "@/components/location/pin-hint";
import { PinMap } from "@/components/location/pin-map";
import { SearchButton } from "@/components/location/search-button";
import { MapScreen } from "@/components/map/map-screen";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { usePinAddress } from "@/hooks/use-geocoding";
import { useRequestDraft } from "@/hooks/use-request-draft";
import { useTheme } from "@/hooks/use-theme";
import { createRequestLocation, type Pin } from "@/lib/request-draft/pin";
import { NotCoveredNotice } from "./not-covered-notice";

function LocateButton({ isBusy, onPress }: { isBusy: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="h-12 w-12 justify-center self-end rounded-full bg-surface">
      {isBusy ? (
        <ActivityIndicator aria-label={t("location.locating")} color={colors.primary} />
      ) : (
        <IconButton
          icon="crosshairs-gps"
          accessibilityLabel={t("request.pickup.locate")}
          isFloating
          onPress={onPress}
        />
      )}
    </View>
  );
}

interface PickupMapProps {
  header: ReactElement;
  pin: Pin;
  /** Each change centres the map on the pin again. */
  focusRevision: number;
  isLocating: boolean;
  /** Undefined without access to the GPS. */
  onLocate: (() => void) | undefined;
}

export function PickupMap({
  header,
  pin,
  focusRevision,
  isLocating,
  onLocate,
}: PickupMapProps): ReactElement {
  const { t } = useTranslation();
  const { draft, updatePickup } = useRequestDraft();
  const addressLookup = usePinAddress(pin);
  const address = addressLookup.data;
  const isAwaitingFix = isLocating && !draft.pickup.pin;

  function confirmPickup(): void {
    if (address) {
      updatePickup({ confirmed: createRequestLocation(pin, address, draft.pickup.detail) });
    }
  }

  return (
    <MapScreen
      header={header}
      map={
        <PinMap
          focusRevision={focusRevision}
          kind="pickup"
          pin={pin}
          onMove={(movedPin) => updatePickup({ pin: movedPin })}
        />
      }
      overlay={
        <>
          <SearchButton onPress={() => updatePickup({ searchText: "" })} />
          {onLocate && <LocateButton isBusy={isLocating} onPress={onLocate} />}
        </>
      }
      footer={
        <ConfirmPinButton
          label={t("request.pickup.confirm")}
          pin={pin}
          isDisabled={!address?.isCovered || isAwaitingFix}
          onConfirm={confirmPickup}
        />
      }
    >
      <PinAddress
        pin={pin}
        lookup={addressLookup}
        trailing={
          address?.isCovered && (
            <Pill label={t("request.pickup.covered")} color="success" icon="check" />
          )
        }
      />
      <LookupNotice lookups={[addressLookup]} />
      {address?.isCovered === false ? (
        <NotCoveredNotice />
      ) : (
        <>
          <AddressDetailField
            value={draft.pickup.detail}
            onChange={(detail) => updatePickup({ detail })}
          />
          <PinHint pin={pin} />
        </>
      )}
    </MapScreen>
  );
}
