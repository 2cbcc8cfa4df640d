import type { ApiModule } from "../core/api-module";
import { geocodingRoutes } from "./routes";

export const geocodingModule: ApiModule = { routes: geocodingRoutes };
