import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { ApplicationReviewScreen } from "./application-review-screen";
import { ApplicationsScreen } from "./applications-screen";
import { CoverageScreen } from "./coverage-screen";
import { ReportResolutionScreen } from "./report-resolution-screen";
import { ReportReviewScreen } from "./report-review-screen";
import { ReportsScreen } from "./reports-screen";
import { StateCoverageScreen } from "./state-coverage-screen";
import { UserReviewScreen } from "./user-review-screen";
import { UsersScreen } from "./users-screen";

export const reviewerScreens: ScreenDefinition[] = [
  {
    name: "Applications",
    component: ApplicationsScreen,
    tab: { labelKey: "reviewer.applications.title", icon: "card-account-details" },
  },
  {
    name: "Reports",
    component: ReportsScreen,
    tab: { labelKey: "reviewer.reports.title", icon: "flag" },
  },
  {
    name: "Coverage",
    component: CoverageScreen,
    tab: { labelKey: "reviewer.coverage.title", icon: "map" },
  },
  {
    name: "Users",
    component: UsersScreen,
    tab: { labelKey: "reviewer.users.title", icon: "account-group" },
  },
  { name: "ApplicationReview", component: ApplicationReviewScreen },
  { name: "ReportReview", component: ReportReviewScreen },
  { name: "ReportResolution", component: ReportResolutionScreen },
  { name: "StateCoverage", component: StateCoverageScreen },
  { name: "UserReview", component: UserReviewScreen },
];
