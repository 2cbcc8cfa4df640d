import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { AddVehicleScreen } from "./add-vehicle-screen";
import { EditVehicleScreen } from "./edit-vehicle-screen";
import { VehiclesScreen } from "./vehicles-screen";

export const vehicleScreens: ScreenDefinition[] = [
  { name: "Vehicles", component: VehiclesScreen, tab: { labelKey: "vehicles.title", icon: "car" } },
  { name: "AddVehicle", component: AddVehicleScreen },
  { name: "EditVehicle", component: EditVehicleScreen },
];
