import type { ApiModule } from "../core/api-module";
import { vehicleRoutes } from "./routes";

export const vehiclesModule: ApiModule = { routes: vehicleRoutes };
