import type { photos as source } from "../pt-br/photos";

export const photos: typeof source = {};
