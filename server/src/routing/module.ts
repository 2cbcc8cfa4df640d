import type { ApiModule } from "../core/api-module";
import { routingRoutes } from "./routes";

export const routingModule: ApiModule = { routes: routingRoutes };
