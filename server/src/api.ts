import { mergeModules } from "./core/api-module";
import { authModule } from "./auth/module";
import { coverageModule } from "./coverage/module";
import { documentsModule } from "./documents/module";
import { earningsModule } from "./earnings/module";
import { geocodingModule } from "./geocoding/module";
import { healthModule } from "./health/module";
import { matchingModule } from "./matching/module";
import { offersModule } from "./offers/module";
import { privacyModule } from "./privacy/module";
import { professionalsModule } from "./professionals/module";
import { pushModule } from "./push/module";
import { ratingsModule } from "./ratings/module";
import { reportsModule } from "./reports/module";
import { requestsModule } from "./requests/module";
import { reviewModule } from "./review/module";
import { routingModule } from "./routing/module";
import { sharingModule } from "./sharing/module";
import { trackingModule } from "./tracking/module";
import { usersModule } from "./users/module";
import { vehiclesModule } from "./vehicles/module";

export const api = mergeModules([
  authModule,
  coverageModule,
  documentsModule,
  earningsModule,
  geocodingModule,
  healthModule,
  matchingModule,
  offersModule,
  privacyModule,
  professionalsModule,
  pushModule,
  ratingsModule,
  reportsModule,
  requestsModule,
  reviewModule,
  routingModule,
  sharingModule,
  trackingModule,
  usersModule,
  vehiclesModule,
]);
