import type { ApiModule } from "../core/api-module";

export const matchingModule: ApiModule = {};
