import type { reviewer as source } from "../pt-br/reviewer";

export const reviewer: typeof source = {};
