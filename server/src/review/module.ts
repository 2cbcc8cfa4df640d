import type { ApiModule } from "../core/api-module";
import { applicationReviewRoutes } from "./applications/routes";
import { jobReviewRoutes } from "./jobs/routes";
import { reportReviewRoutes } from "./reports/routes";
import { sendReviewMailHandler } from "./review-mail";
import { userReviewRoutes } from "./users/routes";

export const reviewModule: ApiModule = {
  routes: [
    ...applicationReviewRoutes,
    ...userReviewRoutes,
    ...jobReviewRoutes,
    ...reportReviewRoutes,
  ],
  jobHandlers: [sendReviewMailHandler],
};
