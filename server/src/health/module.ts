import type { ApiModule } from "../core/api-module";
import { healthRoutes } from "./routes";

export const healthModule: ApiModule = { routes: healthRoutes };
