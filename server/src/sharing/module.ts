import type { ApiModule } from "../core/api-module";
import { sharingRoutes } from "./routes";

export const sharingModule: ApiModule = { routes: sharingRoutes };
