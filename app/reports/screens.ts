import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { ReportProblemScreen } from "./report-problem-screen";

export const reportScreens: ScreenDefinition[] = [
  { name: "ReportProblem", component: ReportProblemScreen },
];
