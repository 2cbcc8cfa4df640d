import type { jobs as source } from "../pt-br/jobs";

export const jobs: typeof source = {};
