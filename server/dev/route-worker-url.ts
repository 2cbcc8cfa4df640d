/** The `workerUrl` for startRouteCalculator when the server runs from its TypeScript source. */
export const ROUTE_WORKER_URL = new URL("./route-worker.js", import.meta.url);
