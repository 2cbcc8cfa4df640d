import type { ApiModule } from "../core/api-module";

export const earningsModule: ApiModule = {};
