import type { PushSender } from "./push-sender";

const REQUEST_TIMEOUT_MS = 5000;

/** Posts each message as JSON to the operator's gateway, which forwards it to FCM or APNs. */
export function createGatewayPushSender(gatewayUrl: string, bearerToken?: string): PushSender {
  const headers = new Headers({ "Content-Type": "application/json" });
  if (bearerToken) headers.set("Authorization", `Bearer ${bearerToken}`);

  return {
    async send(token, title, body, { platform, data }) {
      const response = await fetch(gatewayUrl, {
        method: "POST",
        headers,
        body: JSON.stringify({ token, platform, title, body, data }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The push gateway returned status ${response.status}`);
    },
  };
}
