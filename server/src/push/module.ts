import type { ApiModule } from "../core/api-module";
import { deliverPushHandler } from "./deliver-push";
import { pushRoutes } from "./routes";
import { pushDataSchema } from "./schemas";

export const pushModule: ApiModule = {
  routes: pushRoutes,
  jobHandlers: [deliverPushHandler],
  schemas: { PushData: pushDataSchema },
};
