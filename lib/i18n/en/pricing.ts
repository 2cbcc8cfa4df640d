import type { pricing as source } from "../pt-br/pricing";

export const pricing: typeof source = {};
