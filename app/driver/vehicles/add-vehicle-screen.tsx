import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Header } from "@/components/ui/header";
import { VehicleForm } from "@/components/vehicles/vehicle-form";
import { goBack } from "@/lib/navigation/navigation";

export function AddVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  return <VehicleForm header={<Header title={t("vehicles.newTitle")} />} onSaved={goBack} />;
}
