import type { ApiModule } from "../core/api-module";
import { ratingRoutes } from "./routes";

export const ratingsModule: ApiModule = { routes: ratingRoutes };
