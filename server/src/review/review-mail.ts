import { z } from "zod";
import type { AppContext } from "../context";
import { defineJobHandler, enqueueJob } from "../core/jobs/define-job";

const mailKindSchema = z.enum(["application", "report"]);
type MailKind = z.infer<typeof mailKindSchema>;

/** The mails name nobody, because the erasure of an account cannot reach a mailbox. */
const MAILS: Record<MailKind, { subject: string; text: string }> = {
  application: {
    subject: "Pisca: novo cadastro para analisar",
    text: "Um profissional enviou o cadastro. Abra o Pisca para conferir os documentos.",
  },
  report: {
    subject: "Pisca: novo relato de problema",
    text: "Recebemos um relato de problema em um serviço. Abra o Pisca para analisar.",
  },
};

const sendReviewMailJob = {
  name: "send_review_mail",
  payload: z.object({ kind: mailKindSchema }),
  maxAttempts: 10,
};

export async function enqueueReviewMail(context: AppContext, kind: MailKind): Promise<void> {
  if (context.reviewMailer) await enqueueJob(context, sendReviewMailJob, { kind });
}

export const sendReviewMailHandler = defineJobHandler({
  job: sendReviewMailJob,
  handle: async ({ reviewMailer }, { kind }) => {
    await reviewMailer?.send(MAILS[kind].subject, MAILS[kind].text);
  },
});
