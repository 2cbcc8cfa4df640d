import type { offers as source } from "../pt-br/offers";

export const offers: typeof source = {};
