import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { ActivityScreen } from "./activity-screen";
import { RequestDetailScreen } from "./request-detail-screen";
import { RequestProgressScreen } from "./request-progress-screen";

export const activityScreens: ScreenDefinition[] = [
  {
    name: "Activity",
    component: ActivityScreen,
    tab: { labelKey: "activity.title", icon: "history" },
  },
  { name: "RequestProgress", component: RequestProgressScreen },
  { name: "RequestDetail", component: RequestDetailScreen },
];
