import type { application as source } from "../pt-br/application";

export const application: typeof source = {};
