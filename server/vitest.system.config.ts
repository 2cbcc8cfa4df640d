import { defineConfig } from "vitest/config";
import baseConfig from "./vitest.config";

const SETUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ["test/system/**/*.test.ts"],
    exclude: [],
    hookTimeout: SETUP_TIMEOUT_MS,
  },
});
