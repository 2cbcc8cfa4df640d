import type { ApiModule } from "../core/api-module";
import { purgeExpiredCredentialsHandler } from "./jobs";
import { authRoutes } from "./routes";

export const authModule: ApiModule = {
  routes: authRoutes,
  jobHandlers: [purgeExpiredCredentialsHandler],
};
