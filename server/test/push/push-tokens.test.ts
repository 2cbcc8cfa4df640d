import { describe, expect, it } from "vitest";
import { createSession, SESSION_LIFETIME_MS } from "../../src/auth/sessions";
import { enqueuePush } from "../../src/push/enqueue-push";
import { createHttpClient } from "../support/http-client";
import { deliverPushMessages, registerPushToken } from "../support/push-tokens";
import { server } from "../support/test-server";
import { createTestDriver, type TestUser } from "../support/users";

async function createUserWithToken(token: string) {
  const user = await createTestDriver();
  await registerPushToken(user, token);
  return user;
}

async function listNotifiedTokens(user: TestUser) {
  await enqueuePush(server.context, [user.id], { kind: "review_decision", decision: "reinstated" });
  const messages = await deliverPushMessages();
  return messages.map((message) => message.token).sort();
}

describe("PUT /me/push-token", () => {
  it("keeps one token for each signed-in device", async () => {
    const user = await createUserWithToken("phone");
    const tabletClient = createHttpClient(await createSession(server.context, user.id));

    await registerPushToken({ ...user, ...tabletClient }, "tablet");

    expect(await listNotifiedTokens(user)).toEqual(["phone", "tablet"]);
  });

  it.each(["phone", "renewed"])("replaces the device's token with %j", async (token) => {
    const user = await createUserWithToken("phone");

    await registerPushToken(user, token);

    expect(await listNotifiedTokens(user)).toEqual([token]);
  });

  it("gives a token to the newest user of the phone", async () => {
    await createUserWithToken("phone");

    const newestUser = await createUserWithToken("phone");

    expect(await listNotifiedTokens(newestUser)).toEqual(["phone"]);
  });

  it("takes a token from the previous user of the phone", async () => {
    const previousUser = await createUserWithToken("phone");

    await createUserWithToken("phone");

    expect(await listNotifiedTokens(previousUser)).toEqual([]);
  });

  it("removes the token on sign-out", async () => {
    const user = await createUserWithToken("phone");

    await user.delete("/auth/session").expect(204);

    expect(await listNotifiedTokens(user)).toEqual([]);
  });

  it("stops using the token when the session expires", async () => {
    const user = await createUserWithToken("phone");

    await server.advanceClock(SESSION_LIFETIME_MS);

    expect(await listNotifiedTokens(user)).toEqual([]);
  });
});
