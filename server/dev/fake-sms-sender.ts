import type { SmsSender } from "../src/auth/sms-sender";

export class FakeSmsSender implements SmsSender {
  readonly latestTextByPhone = new Map<string, string>();

  constructor(private readonly onSend?: (phone: string, text: string) => void) {}

  async send(phone: string, text: string): Promise<void> {
    this.latestTextByPhone.set(phone, text);
    this.onSend?.(phone, text);
  }
}
