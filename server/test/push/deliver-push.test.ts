import { describe, expect, it, vi } from "vitest";
import { enqueuePush, enqueuePushes } from "../../src/push/enqueue-push";
import type { PushMessage } from "../../src/push/schemas";
import { deliverPushMessages, registerPushToken } from "../support/push-tokens";
import { server } from "../support/test-server";
import { createTestUser } from "../support/users";

const requestId = "71c7d9be-4b85-4e43-9f1c-1f3b8b4e9a2d";
const MESSAGE: PushMessage = {
  kind: "incoming_request",
  requestId,
  service: "tow",
  priceCents: 123_000,
};

async function createRecipientId(locale: "pt-BR" | "en" = "pt-BR") {
  const user = await createTestUser({ role: "professional", locale });
  await registerPushToken(user);
  return user.id;
}

describe("push delivery", () => {
  it("writes to each recipient in their locale", async () => {
    await enqueuePush(
      server.context,
      [await createRecipientId("pt-BR"), await createRecipientId("en")],
      MESSAGE,
    );

    const messages = await deliverPushMessages();

    expect(messages.map((message) => message.body).sort()).toEqual([
      "Guincho · R$\u00a01.230. Responda em até 1 minuto.",
      "Towing · R$1,230. Answer within 1 minute.",
    ]);
  });

  it("sends each recipient of one job their own message", async () => {
    await enqueuePushes(server.context, [
      { userId: await createRecipientId("pt-BR"), message: { ...MESSAGE, priceCents: 23_000 } },
      { userId: await createRecipientId("en"), message: { ...MESSAGE, priceCents: 28_000 } },
    ]);

    const messages = await deliverPushMessages();

    expect(messages.map((message) => message.body).sort()).toEqual([
      expect.stringMatching(/^Guincho.*230/),
      expect.stringMatching(/^Towing.*280/),
    ]);
  });

  it("sends only the kind and the request id as data", async () => {
    await enqueuePush(server.context, [await createRecipientId()], MESSAGE);

    const [message] = await deliverPushMessages();

    expect(message?.data).toEqual({ kind: "incoming_request", requestId });
  });

  it("reaches the other recipients when one send fails", async () => {
    vi.spyOn(server.pushSender, "send").mockRejectedValueOnce(new Error("Unknown token"));
    await enqueuePush(
      server.context,
      [await createRecipientId(), await createRecipientId()],
      MESSAGE,
    );

    const messages = await deliverPushMessages();

    expect(messages).toHaveLength(1);
  });

  it("does not retry a message that one recipient received", async () => {
    vi.spyOn(server.pushSender, "send").mockRejectedValueOnce(new Error("Unknown token"));
    await enqueuePush(
      server.context,
      [await createRecipientId(), await createRecipientId()],
      MESSAGE,
    );

    await deliverPushMessages();

    expect(await server.listFailedJobs()).toEqual([]);
  });

  it("leaves the job for a retry when every send fails", async () => {
    vi.spyOn(server.pushSender, "send").mockRejectedValue(new Error("Gateway unavailable"));
    await enqueuePush(server.context, [await createRecipientId()], MESSAGE);

    await deliverPushMessages();

    expect(await server.listFailedJobs()).toMatchObject([{ task_identifier: "deliver_push" }]);
  });

  it("enqueues nothing on a server without a push sender", async () => {
    await enqueuePush(
      { ...server.context, pushSender: undefined },
      [await createRecipientId()],
      MESSAGE,
    );

    expect(await deliverPushMessages()).toEqual([]);
  });
});
