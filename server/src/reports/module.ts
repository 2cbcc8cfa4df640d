import type { ApiModule } from "../core/api-module";
import { reportRoutes } from "./routes";

export const reportsModule: ApiModule = { routes: reportRoutes };
