import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UnsavedChangesNotice } from "@/components/profile/unsaved-changes-notice";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useSaveVehicleMutation } from "@/hooks/use-vehicles";
import type { Vehicle } from "@/lib/api/generated";
import { createVehicleFormValues, vehicleFormSchema } from "@/lib/vehicles/vehicle-form";
import { VehicleFields } from "./vehicle-fields";

interface VehicleFormProps {
  header: ReactElement;
  /** The vehicle to edit. Without it the form adds one. */
  vehicle?: Vehicle;
  onSaved(vehicle: Vehicle): void;
}

export function VehicleForm({ header, vehicle, onSaved }: VehicleFormProps): ReactElement {
  const { t } = useTranslation();
  const savedValues = createVehicleFormValues(vehicle);
  const form = useDraftForm({
    draftKey: `vehicle:${vehicle?.id ?? "new"}`,
    schema: vehicleFormSchema,
    defaultValues: savedValues,
  });
  const saveVehicle = useSaveVehicleMutation({ id: vehicle?.id, onSaved: form.clearDraft });
  const submitForm = form.handleSubmit((values) =>
    saveVehicle.mutate(values, { onSuccess: onSaved, onError: form.showServerErrors }),
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={saveVehicle.error} />
          <Button label={t("vehicles.save")} isBusy={saveVehicle.isPending} onPress={submitForm} />
        </>
      }
    >
      <VehicleFields form={form} />
      {vehicle && <UnsavedChangesNotice form={form} savedValues={savedValues} />}
    </Screen>
  );
}
