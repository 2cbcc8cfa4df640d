import type { ApiModule } from "../core/api-module";
import { accountChangedEvent } from "./events";
import { userRoutes } from "./routes";

export const usersModule: ApiModule = { routes: userRoutes, serverEvents: [accountChangedEvent] };
