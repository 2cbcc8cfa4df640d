import type { ApiModule } from "../core/api-module";
import { professionalLocationEvent } from "./events";
import { purgeLocationPingsHandler } from "./location-pings";
import { pingHandler, trackingRoutes } from "./routes";

export const trackingModule: ApiModule = {
  routes: trackingRoutes,
  serverEvents: [professionalLocationEvent],
  socketHandlers: [pingHandler],
  jobHandlers: [purgeLocationPingsHandler],
};
