import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { NewRequestScreen } from "./new-request-screen";
import { RequestScreen } from "./request-screen";

export const requestScreens: ScreenDefinition[] = [
  {
    name: "Request",
    component: RequestScreen,
    tab: { labelKey: "request.tab", icon: "tow-truck" },
  },
  { name: "NewRequest", component: NewRequestScreen },
];
