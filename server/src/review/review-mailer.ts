export interface ReviewMailer {
  /** Sends plain text to the review team's mailbox. */
  send(subject: string, text: string): Promise<void>;
}
