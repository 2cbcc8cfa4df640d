import { defineConfig } from "vitest/config";

// Each of these needs a build or another server, and has its own npm script with `--mode system`.
const SYSTEM_TESTS = "test/system/*.test.ts";

export default defineConfig(({ mode }) => ({
  test: {
    globalSetup: "test/support/global-setup.ts",
    testTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    ...(mode === "system"
      ? { include: [SYSTEM_TESTS], hookTimeout: 900_000 }
      : { include: ["test/**/*.test.ts"], exclude: [SYSTEM_TESTS], hookTimeout: 120_000 }),
  },
}));
