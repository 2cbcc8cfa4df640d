import { z } from "zod";
import type { AppContext } from "../context";
import { enqueueJob } from "../core/jobs/define-job";
import { type PushMessage, pushMessageSchema } from "./schemas";

export const deliverPushJob = {
  name: "deliver_push",
  payload: z.object({ userIds: z.array(z.uuid()), message: pushMessageSchema }),
  maxAttempts: 3,
};

/** Enqueues one job that sends `message` to every device of `userIds`, each in its user's locale. */
export async function enqueuePush(
  context: AppContext,
  userIds: string[],
  message: PushMessage,
): Promise<void> {
  if (!context.pushSender || userIds.length === 0) return;
  await enqueueJob(context, deliverPushJob, { userIds, message });
}
