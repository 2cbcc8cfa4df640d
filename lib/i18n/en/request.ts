import type { request as source } from "../pt-br/request";

export const request: typeof source = {};
