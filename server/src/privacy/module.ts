import type { ApiModule } from "../core/api-module";
import { eraseUserHandler } from "./erasure-job";
import { privacyRoutes } from "./routes";

export const privacyModule: ApiModule = { routes: privacyRoutes, jobHandlers: [eraseUserHandler] };
