import { z } from "zod";
import type { AppContext } from "../context";
import { enqueueJob } from "../core/jobs/define-job";
import { type PushDelivery, pushDeliverySchema, type PushMessage } from "./schemas";

export const deliverPushJob = {
  name: "deliver_push",
  payload: z.object({ deliveries: z.array(pushDeliverySchema) }),
  maxAttempts: 3,
};

/** Enqueues one job that sends each message to every device of its user, in that user's locale. */
export async function enqueuePushes(
  context: AppContext,
  deliveries: PushDelivery[],
): Promise<void> {
  if (!context.pushSender || deliveries.length === 0) return;
  await enqueueJob(context, deliverPushJob, { deliveries });
}

/** Enqueues the same `message` for all of `userIds`. */
export function enqueuePush(
  context: AppContext,
  userIds: string[],
  message: PushMessage,
): Promise<void> {
  const deliveries = userIds.map((userId) => ({ userId, message }));
  return enqueuePushes(context, deliveries);
}
