import type { ApiModule } from "../core/api-module";
import { deliverPushHandler } from "./deliver-push";
import { pushRoutes } from "./routes";

export const pushModule: ApiModule = { routes: pushRoutes, jobHandlers: [deliverPushHandler] };
