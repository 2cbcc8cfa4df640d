import { once } from "node:events";
import { request as createHttpRequest } from "node:http";
import { gzipSync } from "node:zlib";
import { describe, expect, it, onTestFinished } from "vitest";
import { MAX_JSON_BODY_BYTES } from "../../src/core/http/body-parser";
import { anonymous } from "../support/http-client";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";
import { buildRequest, isMultipart, sendCall } from "./calls";
import { createValidCall } from "./create-valid-call";
import { listMalformedJsonTexts, MALFORMED_PARAMETER_VALUES } from "./malformed-values";
import { operations } from "./operations";

const MEGABYTE = 1024 * 1024;

describe("no 5xx", () => {
  const parameterCases = operations.flatMap((operation) =>
    (operation.parameters ?? []).map(({ name }) => ({ operation, name })),
  );
  const jsonOperations = operations.filter(
    (operation) => operation.requestBody && !isMultipart(operation),
  );

  it.each(parameterCases)(
    "for a malformed parameter $name of $operation.operationId",
    async ({ operation, name }) => {
      const call = await createValidCall(operation);

      for (const value of MALFORMED_PARAMETER_VALUES) {
        const parameters = { ...call.parameters, [name]: value };
        const response = await sendCall(operation, { ...call, parameters });

        expect.soft(response.status, value).toBeLessThan(500);
      }
    },
  );

  it.each(jsonOperations)("for a malformed body field of $operationId", async (operation) => {
    let call = await createValidCall(operation);

    for (const index of listMalformedJsonTexts(call.body).keys()) {
      const text = listMalformedJsonTexts(call.body)[index];
      const response = await buildRequest(operation, call).type("json").send(text);

      expect.soft(response.status, text).toBeLessThan(500);
      // An accepted value changes the records, after which the next one might not reach the database.
      if (response.ok) call = await createValidCall(operation);
    }
  });
});

describe("JSON body", () => {
  it.each([
    ["truncated", {}, '{"phone":'],
    ["nested 16,000 deep", {}, "[".repeat(16_000) + "]".repeat(16_000)],
    ["of another content type", { "Content-Type": "text/plain" }, "{}"],
    ["in an unknown charset", { "Content-Type": "application/json; charset=x" }, "{}"],
  ])("that is %s gets 400", async (_description, headers, text) => {
    const response = await anonymous.post("/auth/code").type("json").set(headers).send(text);

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_input" } });
  });

  it("that is a decompression bomb gets 400", async () => {
    const response = await fetch(`${server.url}/auth/code`, {
      method: "POST",
      headers: { "Content-Type": "application/json", "Content-Encoding": "gzip" },
      body: gzipSync(Buffer.alloc(20 * MEGABYTE, " ")),
    });

    expect(response.status).toBe(400);
  });

  it("that exceeds the size limit gets 413", async () => {
    const response = await anonymous.post("/auth/code", { phone: "1".repeat(MAX_JSON_BODY_BYTES) });

    expect(response).toMatchObject({ status: 413, body: { code: "payload_too_large" } });
  });
});

describe("multipart body", () => {
  const FILE_HEADER =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

  it.each([
    ["has no boundary", "multipart/form-data", "x"],
    ["ends inside a file", "multipart/form-data; boundary=b", `${FILE_HEADER}data`],
    ["has an invalid part header", "multipart/form-data; boundary=b", "--b\r\n x\r\n\r\n\r\n--b--"],
    ["is JSON", "application/json", "{}"],
  ])("that %s gets 400", async (_description, contentType, text) => {
    const driver = await createTestDriver();

    const response = await driver.post("/documents").set("Content-Type", contentType).send(text);

    expect(response.status).toBe(400);
  });
});

describe("a body announced as 1,000 MB", () => {
  it.each([
    ["/vehicles", "application/json"],
    ["/documents", "multipart/form-data; boundary=b"],
  ])("gets 413 from POST %s before it is sent", async (path, contentType) => {
    const { token } = await createTestDriver();
    const request = createHttpRequest(server.url + path, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${token}`,
        "Content-Type": contentType,
        "Content-Length": 1000 * MEGABYTE,
      },
    });
    onTestFinished(() => void request.destroy());

    request.flushHeaders();
    const [response] = await once(request, "response");

    expect(response.statusCode).toBe(413);
  });
});
