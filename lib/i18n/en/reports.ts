import type { reports as source } from "../pt-br/reports";

export const reports: typeof source = {};
