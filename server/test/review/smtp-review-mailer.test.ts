import { buffer } from "node:stream/consumers";
import PostalMime, { type Email } from "postal-mime";
import { SMTPServer } from "smtp-server";
import { describe, expect, it, onTestFinished } from "vitest";
import { listenOnPort } from "../../src/core/http/http-server";
import { createSmtpReviewMailer } from "../../src/review/smtp-review-mailer";

const PASSWORD = "secret";

async function createMailerAndInbox(password: string) {
  const inbox: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: (login, _session, callback) =>
      callback(login.password === PASSWORD ? null : new Error("Invalid login"), {
        user: login.username,
      }),
    async onData(stream, _session, callback) {
      inbox.push(await PostalMime.parse(await buffer(stream)));
      callback();
    },
  });
  const port = await listenOnPort(smtpServer.server, 0, "127.0.0.1");
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const mailer = createSmtpReviewMailer({
    SMTP_URL: `smtp://pisca:${password}@127.0.0.1:${port}`,
    SMTP_FROM: "pisca@example.com",
    SMTP_TO: "review@example.com",
  });
  return { mailer, inbox };
}

describe("SMTP review mailer", () => {
  it("delivers the text with its accents to the review team", async () => {
    const { mailer, inbox } = await createMailerAndInbox(PASSWORD);

    await mailer.send("Nova denúncia", "Há uma denúncia para análise.");

    expect(inbox).toMatchObject([
      {
        to: [{ address: "review@example.com" }],
        subject: "Nova denúncia",
        text: "Há uma denúncia para análise.\n",
      },
    ]);
  });

  it("rejects when the server refuses the login", async () => {
    const { mailer } = await createMailerAndInbox("incorrect");

    await expect(mailer.send("Subject", "Text")).rejects.toThrow("Invalid login");
  });
});
