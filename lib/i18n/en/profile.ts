import type { profile as source } from "../pt-br/profile";

export const profile: typeof source = {};
