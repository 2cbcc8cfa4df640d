import type { earnings as source } from "../pt-br/earnings";

export const earnings: typeof source = {};
