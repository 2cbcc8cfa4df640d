import type { ScreenDefinition } from "@/app/navigation/screen-definition";

export const jobScreens: ScreenDefinition[] = [];
