import type { activity as source } from "../pt-br/activity";

export const activity: typeof source = {};
