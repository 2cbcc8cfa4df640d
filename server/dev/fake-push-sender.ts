import type { PushSender } from "../src/push/push-sender";

export class FakePushSender implements PushSender {
  readonly messages: {
    token: string;
    title: string;
    body: string;
    data: Record<string, string>;
  }[] = [];

  async send(
    token: string,
    title: string,
    body: string,
    { data }: { data: Record<string, string> },
  ): Promise<void> {
    this.messages.push({ token, title, body, data });
  }
}
