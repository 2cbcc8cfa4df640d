import type { ApiModule } from "../core/api-module";

export const requestsModule: ApiModule = {};
