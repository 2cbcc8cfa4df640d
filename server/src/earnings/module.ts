import type { ApiModule } from "../core/api-module";
import { earningsRoutes } from "./routes";

export const earningsModule: ApiModule = { routes: earningsRoutes };
