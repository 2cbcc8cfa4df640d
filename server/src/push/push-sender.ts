export interface PushSender {
  /** `data` tells the app which screen a tap opens. */
  send(
    token: string,
    title: string,
    body: string,
    options: { platform: "android" | "ios"; data: Record<string, string> },
  ): Promise<void>;
}
