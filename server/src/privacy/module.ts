import type { ApiModule } from "../core/api-module";
import { eraseUserHandler } from "./erase-user";
import { privacyRoutes } from "./routes";

export const privacyModule: ApiModule = { routes: privacyRoutes, jobHandlers: [eraseUserHandler] };
