import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "test/browser",
  reporter: "list",
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
});
