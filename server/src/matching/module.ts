import type { ApiModule } from "../core/api-module";
import { requestIncomingEvent, requestTakenEvent, searchProgressEvent } from "./events";
import { matchingRoutes } from "./routes";
import { expireSearchesHandler, rematchHandler } from "./search-jobs";

export const matchingModule: ApiModule = {
  routes: matchingRoutes,
  serverEvents: [requestIncomingEvent, requestTakenEvent, searchProgressEvent],
  jobHandlers: [rematchHandler, expireSearchesHandler],
};
