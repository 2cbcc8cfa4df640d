import { describe, expect, it } from "vitest";
import { parseProductionConfig } from "../src/production-config";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://pisca:secret@localhost/pisca",
  PUBLIC_URL: "https://api.example.com",
  HASH_SECRET: "x".repeat(32),
  SMPP_URL: "smpp://pisca:secret@localhost:2775",
};

describe("parseProductionConfig", () => {
  it("leaves the optional services off when only the required variables are set", () => {
    const config = parseProductionConfig(REQUIRED_VARIABLES);

    expect([config.s3, config.smtp, config.PUSH_GATEWAY_URL]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  it("uses the default for an empty variable", () => {
    expect(parseProductionConfig({ ...REQUIRED_VARIABLES, PORT: "" }).PORT).toBe(3000);
  });

  it("removes a trailing slash from PUBLIC_URL", () => {
    const config = parseProductionConfig({
      ...REQUIRED_VARIABLES,
      PUBLIC_URL: "https://api.example.com/",
    });

    expect(config.PUBLIC_URL).toBe("https://api.example.com");
  });

  it.each([
    ["DATABASE_URL", { DATABASE_URL: "mysql://localhost/pisca" }],
    ["PUBLIC_URL", { PUBLIC_URL: undefined }],
    ["HASH_SECRET", { HASH_SECRET: "short" }],
    ["SMPP_URL", { SMPP_URL: "localhost:2775" }],
    ["PORT", { PORT: "70000" }],
    ["MAX_CODES_PER_IP_PER_HOUR", { MAX_CODES_PER_IP_PER_HOUR: "0" }],
    ["S3_SECRET_ACCESS_KEY", { S3_BUCKET: "documents" }],
    ["SMTP_TO", { SMTP_URL: "smtp://localhost" }],
  ])("names %s in the error for %j", (variableName, overrides) => {
    expect(() => parseProductionConfig({ ...REQUIRED_VARIABLES, ...overrides })).toThrow(
      variableName,
    );
  });
});
