import express from "express";
import { describe, expect, it, onTestFinished } from "vitest";
import { createHttpServer, listenOnPort } from "../../src/core/http/http-server";
import { createGatewayPushSender } from "../../src/push/gateway-push-sender";

const OPTIONS = { platform: "android", data: { kind: "hired" } } as const;

async function startGateway(responseStatus: number) {
  const requests: { authorization?: string; body: unknown }[] = [];
  const gateway = createHttpServer(
    express().post("/send", express.json(), (request, response) => {
      requests.push({ authorization: request.headers.authorization, body: request.body });
      response.sendStatus(responseStatus);
    }),
  );
  const port = await listenOnPort(gateway, 0, "127.0.0.1");
  onTestFinished(() => void gateway.close());
  return { requests, sender: createGatewayPushSender(`http://127.0.0.1:${port}/send`, "secret") };
}

describe("gateway push sender", () => {
  it("posts the message as JSON with the bearer token", async () => {
    const { requests, sender } = await startGateway(202);

    await sender.send("device-1", "Você foi contratado", "Guincho", OPTIONS);

    expect(requests).toEqual([
      {
        authorization: "Bearer secret",
        body: { token: "device-1", title: "Você foi contratado", body: "Guincho", ...OPTIONS },
      },
    ]);
  });

  it("rejects when the gateway returns an error", async () => {
    const { sender } = await startGateway(502);

    await expect(sender.send("device-1", "Title", "Body", OPTIONS)).rejects.toThrow("status 502");
  });
});
