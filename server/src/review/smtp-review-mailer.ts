import { createTransport } from "nodemailer";
import type { SmtpConfig } from "../production-config";
import type { ReviewMailer } from "./review-mailer";

const TIMEOUT_MS = 8000;

export function createSmtpReviewMailer(config: SmtpConfig): ReviewMailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(subject, text) {
      await transport.sendMail({ from: config.SMTP_FROM, to: config.SMTP_TO, subject, text });
    },
  };
}
