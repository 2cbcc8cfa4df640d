import type { ApiModule } from "../core/api-module";
import { purgeUploadsHandler } from "./purge-uploads";
import { documentRoutes } from "./routes";

export const documentsModule: ApiModule = {
  routes: documentRoutes,
  jobHandlers: [purgeUploadsHandler],
};
