import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { ActiveJobScreen } from "./active-job-screen";
import { EarningsScreen } from "./earnings-screen";
import { IncomingRequestScreen } from "./incoming-request-screen";
import { JobDetailScreen } from "./job-detail-screen";
import { JobsScreen } from "./jobs-screen";
import { RatingsReceivedScreen } from "./ratings-received-screen";

export const jobScreens: ScreenDefinition[] = [
  { name: "Jobs", component: JobsScreen, tab: { labelKey: "jobs.title", icon: "tow-truck" } },
  { name: "IncomingRequest", component: IncomingRequestScreen },
  { name: "ActiveJob", component: ActiveJobScreen },
  { name: "Earnings", component: EarningsScreen, staysMounted: true },
  { name: "JobDetail", component: JobDetailScreen },
  { name: "RatingsReceived", component: RatingsReceivedScreen },
];
