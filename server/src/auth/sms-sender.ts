export interface SmsSender {
  /** `phone` is in E.164. Rejects when the message was not accepted for delivery. */
  send(phone: string, text: string): Promise<void>;
}
