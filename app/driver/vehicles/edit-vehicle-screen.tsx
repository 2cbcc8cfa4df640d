import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { Header } from "@/components/ui/header";
import { DeleteVehicleButton } from "@/components/vehicles/delete-vehicle-button";
import { VehicleForm } from "@/components/vehicles/vehicle-form";
import { goBack } from "@/lib/navigation/navigation";

export function EditVehicleScreen({ vehicle }: ScreenProps<"EditVehicle">): ReactElement {
  const { t } = useTranslation();
  return (
    <VehicleForm
      header={
        <Header
          title={t("vehicles.editTitle")}
          trailing={<DeleteVehicleButton vehicle={vehicle} onDeleted={goBack} />}
        />
      }
      vehicle={vehicle}
      onSaved={goBack}
    />
  );
}
