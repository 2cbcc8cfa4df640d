import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeader } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { VehicleCard } from "@/components/vehicles/vehicle-card";
import { useVehiclesQuery } from "@/hooks/use-vehicles";
import type { Vehicle } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";

function VehicleList({ vehicles }: { vehicles: Vehicle[] }): ReactElement {
  const { t } = useTranslation();
  const addAction: ButtonProps = {
    label: t("vehicles.add"),
    icon: "plus",
    onPress: () => navigateTo({ name: "AddVehicle" }),
  };

  if (vehicles.length === 0) {
    return (
      <EmptyState
        picture="car-hatchback"
        title={t("vehicles.emptyTitle")}
        message={t("vehicles.emptyMessage")}
        action={addAction}
      />
    );
  }
  return (
    <>
      {vehicles.map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          onPress={() => navigateTo({ name: "EditVehicle", params: { vehicle } })}
        />
      ))}
      <Button variant="secondary" {...addAction} />
    </>
  );
}

export function VehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const vehiclesQuery = useVehiclesQuery();
  return (
    <Screen header={<TabHeader title={t("vehicles.title")} subtitle={t("vehicles.benefit")} />}>
      <QueryView query={vehiclesQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(vehicles) => <VehicleList vehicles={vehicles} />}
      </QueryView>
    </Screen>
  );
}
