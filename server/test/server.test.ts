import { EventEmitter, once } from "node:events";
import { describe, expect, it, vi } from "vitest";
import { connectSocket } from "./support/socket-client";
import { startTestServer } from "./support/start-test-server";
import { databaseUrl } from "./support/test-server";
import { createTestDriver } from "./support/users";

describe("stopping the server", () => {
  it("completes a request in progress on a keep-alive connection", async () => {
    const instance = await startTestServer(databaseUrl);
    const provider = new EventEmitter();
    const send = vi
      .spyOn(instance.smsSender, "send")
      .mockImplementation(async () => void (await once(provider, "accept")));
    const response = fetch(`${instance.url}/auth/code`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ phone: "+5511998765432" }),
    });
    await expect.poll(() => send).toHaveBeenCalled();

    const shutdown = instance.stop();
    await expect(fetch(`${instance.url}/health`)).rejects.toThrow();
    provider.emit("accept");
    await shutdown;

    expect((await response).status).toBe(204);
  });

  it("closes a socket with a reason after which the client reconnects", async () => {
    const instance = await startTestServer(databaseUrl);
    const { socket } = await connectSocket((await createTestDriver()).token, instance.url);
    const reason = new Promise((resolve) => socket.on("disconnect", resolve));

    await instance.stop();

    expect(await reason).toBe("transport close");
  });
});
