import type { ApiModule } from "../core/api-module";
import { authRoutes } from "./routes";

export const authModule: ApiModule = { routes: authRoutes };
