import { type ReactElement, useState } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { StepHeader } from "@/components/request/step-header";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { usePickupExpiry, useRequestDraft } from "@/hooks/use-request-draft";
import { useVehiclesQuery } from "@/hooks/use-vehicles";
import type { Vehicle } from "@/lib/api/generated";
import { goBack, resetHistory } from "@/lib/navigation/navigation";
import { findDraftVehicle } from "@/lib/request-draft/draft";
import { DetailsStep } from "./details-step";
import { DropoffStep } from "./dropoff-step";
import { PickupStep } from "./pickup-step";
import { VehicleStep } from "./vehicle-step";

function showProgress(requestId: string): void {
  resetHistory({ name: "Request" }, { name: "RequestProgress", params: { requestId } });
}

/** Shows the first step that the draft has not completed. Back reopens the one before it. */
export function NewRequestScreen({ service }: ScreenProps<"NewRequest">): ReactElement {
  const { data: vehicles, error, refetch } = useVehiclesQuery();
  const { draft, updateDraft, updatePickup, updateDropoff } = useRequestDraft();
  const [isVehicleReopened, setIsVehicleReopened] = useState(false);
  usePickupExpiry();

  const reopenVehicle = (): void => setIsVehicleReopened(true);
  const reopenPickup = (): void => updatePickup({ confirmed: undefined });
  const reopenDropoff = (): void => updateDropoff({ confirmed: undefined });

  const vehicle = vehicles && findDraftVehicle(draft, vehicles);
  const pickup = draft.pickup.confirmed;
  const dropoff = service === "tow" ? draft.dropoff.confirmed : undefined;

  function confirmVehicle({ id }: Vehicle): void {
    updateDraft({ vehicleId: id });
    setIsVehicleReopened(false);
  }

  function leaveVehicleStep(): void {
    const isOpenedFromDetails = vehicle !== undefined && pickup !== undefined;
    if (isOpenedFromDetails) return setIsVehicleReopened(false);
    updateDraft({ vehicleId: undefined });
    goBack();
  }

  if (!vehicles) {
    return (
      <Screen header={<StepHeader service={service} step="vehicle" onBack={goBack} />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton rowCount={2} />}
      </Screen>
    );
  }
  if (!vehicle || isVehicleReopened) {
    return (
      <VehicleStep
        service={service}
        vehicles={vehicles}
        initialVehicleId={vehicle?.id}
        onConfirm={confirmVehicle}
        onBack={leaveVehicleStep}
      />
    );
  }
  if (!pickup) return <PickupStep service={service} onBack={reopenVehicle} />;
  if (service === "tow" && !dropoff) return <DropoffStep pickup={pickup} onBack={reopenPickup} />;
  return (
    <DetailsStep
      outline={{ service, vehicle, pickup, dropoff }}
      onChangeVehicle={reopenVehicle}
      onSent={showProgress}
      onBack={dropoff ? reopenDropoff : reopenPickup}
    />
  );
}
