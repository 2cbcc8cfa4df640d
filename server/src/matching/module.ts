import type { ApiModule } from "../core/api-module";
import { requestIncomingEvent, requestTakenEvent, searchProgressEvent } from "./events";
import { matchingRoutes } from "./routes";
import { advanceSearchHandler, expireSearchesHandler } from "./search-jobs";

export const matchingModule: ApiModule = {
  routes: matchingRoutes,
  serverEvents: [requestIncomingEvent, requestTakenEvent, searchProgressEvent],
  jobHandlers: [advanceSearchHandler, expireSearchesHandler],
};
