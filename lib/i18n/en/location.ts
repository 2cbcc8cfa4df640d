import type { location as source } from "../pt-br/location";

export const location: typeof source = {};
