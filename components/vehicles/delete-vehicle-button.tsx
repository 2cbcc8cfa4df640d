import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { IconButton } from "@/components/ui/icon-button";
import { useDeleteVehicleMutation } from "@/hooks/use-vehicles";
import type { Vehicle } from "@/lib/api/generated";
import { formatVehicleName } from "@/lib/vehicles/format-vehicle";

interface DeleteVehicleButtonProps {
  vehicle: Vehicle;
  onDeleted(): void;
}

export function DeleteVehicleButton({
  vehicle,
  onDeleted,
}: DeleteVehicleButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteVehicle = useDeleteVehicleMutation(vehicle.id);

  function openDialog(): void {
    Keyboard.dismiss();
    deleteVehicle.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="error"
        accessibilityLabel={t("vehicles.deletion.label")}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("vehicles.deletion.title", { vehicle: formatVehicleName(vehicle) })}
        message={t("vehicles.deletion.message")}
        confirmLabel={t("vehicles.deletion.confirm")}
        isBusy={deleteVehicle.isPending}
        error={deleteVehicle.error}
        onConfirm={() => deleteVehicle.mutate(undefined, { onSuccess: onDeleted })}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
