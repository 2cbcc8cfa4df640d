import type { rating as source } from "../pt-br/rating";

export const rating: typeof source = {};
