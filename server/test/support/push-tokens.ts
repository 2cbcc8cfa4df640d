import { server } from "./test-server";
import type { TestUser } from "./users";

export async function registerPushToken(
  user: Pick<TestUser, "id" | "put">,
  token = `token-${user.id}`,
) {
  await user.put("/me/push-token", { token, platform: "android" }).expect(204);
}

/** Runs the jobs that are due and returns every push message sent in this test. */
export async function deliverPushMessages() {
  await server.advanceClock(0);
  return server.pushSender.messages;
}
