import type { ApiModule } from "../core/api-module";

export const coverageModule: ApiModule = {};
