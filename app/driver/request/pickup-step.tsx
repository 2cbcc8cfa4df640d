import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { LocationAccessNotice, NoFixNotice } from "@/components/location/location-access-notice";
import { PlaceRow } from "@/components/location/place-row";
import { PlaceSearch } from "@/components/location/place-search";
import { LocatingView } from "@/components/request/locating-view";
import { PickupMap } from "@/components/request/pickup-map";
import { StepHeader } from "@/components/request/step-header";
import { EmptyState } from "@/components/ui/empty-state";
import { useLocationAccess, usePositionQuery } from "@/hooks/use-location";
import { useRequestDraft } from "@/hooks/use-request-draft";
import { useToast } from "@/hooks/use-toast";
import type { Service } from "@/lib/api/generated";

/** A first request is the usual time to grant the permission, so that state gets a main button. */
function AccessPrompt(): ReactElement {
  const { t } = useTranslation();
  const { access, requestAccess } = useLocationAccess();
  if (access !== "undetermined") {
    return <LocationAccessNotice hint={t("request.pickup.searchInstead")} />;
  }

  return (
    <EmptyState
      picture="crosshairs-gps"
      title={t("location.access.undetermined.title")}
      message={t("location.access.undetermined.message")}
      action={{ label: t("location.allow"), onPress: requestAccess }}
    />
  );
}

export function PickupStep({
  service,
  onBack,
}: {
  service: Service;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { draft, getDraft, updatePickup } = useRequestDraft();
  const { access } = useLocationAccess();
  const gps = usePositionQuery("pickup");
  const [focusRevision, setFocusRevision] = useState(0);

  const isGpsUnavailable = gps.isError || (access !== undefined && access !== "granted");
  const pin = draft.pickup.pin ?? (isGpsUnavailable ? undefined : gps.data);
  const isSearchOnly = !pin && isGpsUnavailable;
  const isSearchOpen = draft.pickup.searchText !== undefined;

  function closeSearch(): void {
    updatePickup({ searchText: undefined });
  }

  async function movePinToGps(): Promise<void> {
    closeSearch();
    const { isSuccess } = await gps.refetch();
    const { pickup } = getDraft();
    const isSuperseded = pickup.pin !== draft.pickup.pin || pickup.confirmed !== undefined;
    if (isSuperseded) return;
    if (!isSuccess) return showToast(t("location.noFix.title"));
    updatePickup({ pin: undefined });
    setFocusRevision((revision) => revision + 1);
  }

  function goBack(): void {
    if (isSearchOpen && !isSearchOnly) closeSearch();
    else onBack();
  }

  const header = <StepHeader service={service} step="pickup" onBack={goBack} />;
  if (isSearchOpen || isSearchOnly) {
    return (
      <PlaceSearch
        header={header}
        location={draft.pickup}
        position={pin}
        onChange={updatePickup}
        onOpenMap={pin && closeSearch}
      >
        <AccessPrompt />
        {access === "granted" && gps.isError && <NoFixNotice onRetry={movePinToGps} />}
        {!isGpsUnavailable && (
          <PlaceRow
            icon="crosshairs-gps"
            color="primaryText"
            title={t("request.pickup.locate")}
            onPress={movePinToGps}
          />
        )}
      </PlaceSearch>
    );
  }
  if (!pin) {
    return <LocatingView header={header} onSearch={() => updatePickup({ searchText: "" })} />;
  }
  return (
    <PickupMap
      header={header}
      pin={pin}
      focusRevision={focusRevision}
      isLocating={gps.isFetching}
      onLocate={access === "granted" ? movePinToGps : undefined}
    />
  );
}
