import type { emergency as source } from "../pt-br/emergency";

export const emergency: typeof source = {};
