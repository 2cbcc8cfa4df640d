import type { AppContext } from "../context";
import { defineJobHandler } from "../core/jobs/define-job";
import { deliverPushJob } from "./enqueue-push";
import { formatPushText } from "./push-text";
import { listPushRecipients } from "./push-tokens";
import { pushDataSchema, type PushDelivery } from "./schemas";

async function deliverPushes(context: AppContext, deliveries: PushDelivery[]): Promise<void> {
  const { pushSender, logger } = context;
  if (!pushSender) return;

  const userIds = deliveries.map((delivery) => delivery.userId);
  const recipients = await listPushRecipients(context, userIds);
  const sends = deliveries.flatMap(({ userId, message }) =>
    recipients
      .filter((recipient) => recipient.userId === userId)
      .map(({ token, platform, locale }) => {
        const { title, body } = formatPushText(message, locale);
        return pushSender.send(token, title, body, {
          platform,
          data: pushDataSchema.parse(message),
        });
      }),
  );
  const results = await Promise.allSettled(sends);

  const failures = results.filter((result) => result.status === "rejected");
  for (const { reason } of failures) logger.warn({ error: reason }, "Push delivery failed");
  // A retry sends to every recipient again, so the job fails only when nobody received a message.
  if (failures.length > 0 && failures.length === sends.length) {
    throw new Error(`Push delivery failed for all ${sends.length} tokens`);
  }
}

export const deliverPushHandler = defineJobHandler({
  job: deliverPushJob,
  handle: (context, { deliveries }) => deliverPushes(context, deliveries),
});
