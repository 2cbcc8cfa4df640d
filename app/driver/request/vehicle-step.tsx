import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StepHeader } from "@/components/request/step-header";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Option } from "@/components/ui/option";
import { Screen } from "@/components/ui/screen";
import { VehicleForm } from "@/components/vehicles/vehicle-form";
import { VEHICLE_CLASS_ICONS } from "@/constants/icons";
import type { Service, Vehicle } from "@/lib/api/generated";
import { formatVehicleName } from "@/lib/vehicles/format-vehicle";

interface VehicleStepProps {
  service: Service;
  vehicles: Vehicle[];
  initialVehicleId: string | undefined;
  onConfirm(vehicle: Vehicle): void;
  onBack(): void;
}

export function VehicleStep({
  service,
  vehicles,
  initialVehicleId,
  onConfirm,
  onBack,
}: VehicleStepProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState(initialVehicleId);
  const selectedVehicle = vehicles.find(({ id }) => id === selectedId) ?? vehicles[0];

  if (isAdding || !selectedVehicle) {
    const closeForm = isAdding ? () => setIsAdding(false) : onBack;
    return (
      <VehicleForm
        header={<StepHeader service={service} step="vehicle" onBack={closeForm} />}
        onSaved={onConfirm}
      />
    );
  }
  return (
    <Screen
      header={<StepHeader service={service} step="vehicle" onBack={onBack} />}
      footer={<Button label={t("common.next")} onPress={() => onConfirm(selectedVehicle)} />}
    >
      {vehicles.map((vehicle) => (
        <Option
          key={vehicle.id}
          label={formatVehicleName(vehicle)}
          description={[vehicle.plate, vehicle.year, vehicle.colour].filter(Boolean).join(" · ")}
          leading={<IconTile icon={VEHICLE_CLASS_ICONS[vehicle.class]} />}
          isSelected={vehicle === selectedVehicle}
          onPress={() => setSelectedId(vehicle.id)}
        />
      ))}
      <Button
        label={t("request.addVehicle")}
        icon="plus"
        variant="secondary"
        onPress={() => setIsAdding(true)}
      />
    </Screen>
  );
}
