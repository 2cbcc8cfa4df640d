import type { AppContext } from "../context";
import { defineJobHandler } from "../core/jobs/define-job";
import { deliverPushJob } from "./enqueue-push";
import { formatPushText } from "./push-text";
import { listPushRecipients } from "./push-tokens";
import { pushDataSchema, type PushMessage } from "./schemas";

async function deliverPush(
  context: AppContext,
  userIds: string[],
  message: PushMessage,
): Promise<void> {
  const { pushSender, logger } = context;
  if (!pushSender) return;

  const data = pushDataSchema.parse(message);
  const recipients = await listPushRecipients(context, userIds);
  const results = await Promise.allSettled(
    recipients.map(({ token, platform, locale }) => {
      const { title, body } = formatPushText(message, locale);
      return pushSender.send(token, title, body, { platform, data });
    }),
  );

  const failures = results.filter((result) => result.status === "rejected");
  for (const { reason } of failures) logger.warn({ error: reason }, "Push delivery failed");
  // A retry sends to every recipient again, so the job fails only when nobody received the message.
  if (failures.length > 0 && failures.length === recipients.length) {
    throw new Error(`Push ${message.kind} failed for all ${recipients.length} tokens`);
  }
}

export const deliverPushHandler = defineJobHandler({
  job: deliverPushJob,
  handle: (context, { userIds, message }) => deliverPush(context, userIds, message),
});
