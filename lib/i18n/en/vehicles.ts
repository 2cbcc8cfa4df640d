import type { vehicles as source } from "../pt-br/vehicles";

export const vehicles: typeof source = {};
