import type { ApiModule } from "../core/api-module";
import { offerClosedEvent, offerNewEvent } from "./events";
import { offerRoutes } from "./routes";

export const offersModule: ApiModule = {
  routes: offerRoutes,
  serverEvents: [offerNewEvent, offerClosedEvent],
};
