import smpp from "smpp";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createSmppSmsSender, RESPONSE_TIMEOUT_MS } from "../../src/auth/smpp-sms-sender";
import { startSmppServer } from "../support/smpp-server";

const PHONE = "+5511998765432";
const TEXT = "Seu código é 012345. Atenção: não o informe a ninguém.";

async function createSenderAndProvider() {
  const provider = await startSmppServer();
  onTestFinished(async () => void (await provider.stop()));
  return { provider, sender: createSmppSmsSender(provider.url, "Pisca") };
}

async function createBoundSenderAndProvider() {
  const { provider, sender } = await createSenderAndProvider();
  await sender.send(PHONE, TEXT);
  return { provider, sender };
}

describe("SMPP sender", () => {
  it("submits the text with its accents to the international number", async () => {
    const { provider, sender } = await createSenderAndProvider();

    await sender.send(PHONE, TEXT);

    expect(provider.messages).toEqual([{ destination: "5511998765432", text: TEXT }]);
  });

  it("shares one session between parallel messages", async () => {
    const { provider, sender } = await createSenderAndProvider();

    await Promise.all(Array.from({ length: 20 }, () => sender.send(PHONE, TEXT)));

    expect(provider.sessions).toHaveLength(1);
  });

  it("rejects when the provider refuses the login", async () => {
    const { provider } = await createSenderAndProvider();
    const sender = createSmppSmsSender(provider.url.replace("pisca:", "unknown:"), "Pisca");

    await expect(sender.send(PHONE, TEXT)).rejects.toThrow("bind_transmitter returned status 13");
  });

  it("rejects when the provider refuses the message", async () => {
    const { provider, sender } = await createSenderAndProvider();
    provider.submitStatus = smpp.ESME_RTHROTTLED;

    await expect(sender.send(PHONE, TEXT)).rejects.toThrow("submit_sm returned status 88");
  });

  it("rejects when the provider does not respond", async () => {
    const { provider, sender } = await createBoundSenderAndProvider();
    provider.submitStatus = null;
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    onTestFinished(() => void vi.useRealTimers());

    const assertion = expect(sender.send(PHONE, TEXT)).rejects.toThrow("submit_sm timed out");
    await vi.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

    await assertion;
  });

  it("reconnects after an outage of the provider", async () => {
    const { provider, sender } = await createBoundSenderAndProvider();
    await provider.stop();
    await expect(sender.send(PHONE, TEXT)).rejects.toThrow();
    await provider.restart();

    await sender.send(PHONE, "After the outage");

    expect(provider.messages.at(-1)?.text).toBe("After the outage");
  });

  it("answers the provider's enquire_link", async () => {
    const { provider } = await createBoundSenderAndProvider();

    const response = await new Promise((resolve) =>
      provider.sessions[0]?.send(new smpp.PDU("enquire_link", {}), resolve),
    );

    expect(response).toMatchObject({ command: "enquire_link_resp" });
  });

  it("ends the session on close", async () => {
    const { provider, sender } = await createBoundSenderAndProvider();

    await sender.close();

    await expect.poll(() => provider.sessions).toHaveLength(0);
  });
});
