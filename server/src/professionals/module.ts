import type { ApiModule } from "../core/api-module";
import { professionalRoutes } from "./routes";

export const professionalsModule: ApiModule = { routes: professionalRoutes };
