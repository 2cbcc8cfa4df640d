import { SEARCH_DEBOUNCE_MS } from "@/hooks/use-search-text";
import type { Service } from "@/lib/api/generated";
import { en } from "@/lib/i18n/en";
import { createServiceRequest } from "@/test/fixtures/activity";
import { DRIVER } from "@/test/fixtures/users";
import { pasteText, press } from "./actions";
import type { AppSetup } from "./app-setup";
import { type FakeApi, NO_RESPONSE } from "./fake-api";
import { advanceTime, renderApp, settle } from "./render-app";

export const SEARCH_LABEL = "Search address or highway";

export const SEND_STUBS = {
  "POST /requests": createServiceRequest(),
  "GET /requests/{id}": createServiceRequest(),
  "GET /requests/{id}/offers": NO_RESPONSE,
};

export async function openRequestFlow(service: Service, setup: AppSetup = {}) {
  const app = await renderApp({ user: DRIVER, ...setup, api: { ...SEND_STUBS, ...setup.api } });
  await pressAndSettle(en.catalog.services[service]);
  return app;
}

export async function pressAndSettle(...parameters: Parameters<typeof press>) {
  await press(...parameters);
  await settle();
}

export async function searchAddress(text: string) {
  await pasteText(SEARCH_LABEL, text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await settle();
}

export async function openDropoffStep(setup?: AppSetup) {
  const app = await openRequestFlow("tow", setup);
  await pressAndSettle("Confirm pick-up");
  return app;
}

export function chooseRecentDropoff() {
  return pressAndSettle(/^Oficina do Toninho/);
}

export async function openDetailsStep(service: Service, setup?: AppSetup) {
  const app = await openRequestFlow(service, setup);
  await pressAndSettle("Confirm pick-up");
  if (service === "tow") {
    await chooseRecentDropoff();
    await pressAndSettle("Confirm drop-off");
  }
  return app;
}

/** Resolves with the body that the server received. */
export async function sendRequest(api: FakeApi) {
  await pressAndSettle("Send request");
  return api.listCalls("POST /requests").at(-1)?.body;
}
