import type { ApiModule } from "../core/api-module";
import { coverageRoutes } from "./routes";

export const coverageModule: ApiModule = { routes: coverageRoutes };
