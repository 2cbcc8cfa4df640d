import type { tracking as source } from "../pt-br/tracking";

export const tracking: typeof source = {};
