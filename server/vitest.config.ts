import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    globalSetup: "test/support/global-setup.ts",
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    include: ["test/**/*.test.ts"],
    // Each of these needs a build or another server, and has its own npm script.
    exclude: ["test/system/**"],
  },
});
