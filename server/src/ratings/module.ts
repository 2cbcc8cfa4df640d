import type { ApiModule } from "../core/api-module";

export const ratingsModule: ApiModule = {};
