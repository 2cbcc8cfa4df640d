import { client } from "@/lib/api/generated/client.gen";
import { showBanner } from "./banner";

/** Shows the development server's fake SMS each time the app asks for a code. */
export function showIncomingSms(apiUrl: string): void {
  client.instance.interceptors.response.use(async (response) => {
    if (response.config.url === `${apiUrl}/auth/code`) {
      const { phone } = JSON.parse(response.config.data);
      const sms = await fetch(`${apiUrl}/dev/sms?${new URLSearchParams({ phone })}`);
      if (sms.ok) showBanner(`SMS: ${(await sms.json()).text}`);
    }
    return response;
  });
}
