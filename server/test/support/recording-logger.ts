import { createLogger } from "../../src/core/logger";

export function createRecordingLogger() {
  const entries: Record<string, unknown>[] = [];
  const logger = createLogger("debug", { write: (line) => entries.push(JSON.parse(line)) });
  return { logger, entries };
}
