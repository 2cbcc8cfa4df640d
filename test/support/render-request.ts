import type { Offer, ServiceRequest } from "@/lib/api/generated";
import {
  createOfferList,
  createRequestSetup,
  createRequestStubs,
  createServiceRequest,
} from "@/test/fixtures/activity";
import type { ApiStubs } from "./fake-api";
import { renderApp, settle } from "./render-app";

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function renderRequest(request: ServiceRequest, api?: ApiStubs) {
  return renderApp(createRequestSetup(request, api));
}

export function renderOffers(offers: Offer[], api?: ApiStubs) {
  return renderRequest(createServiceRequest(), {
    "GET /requests/{id}/offers": createOfferList(offers),
    ...api,
  });
}

/** Changes the request on the stubbed server and sends its status event. */
export async function changeRequest({ api, emit }: RenderedApp, request: ServiceRequest) {
  api.stub(createRequestStubs(request));
  await emit("request:status", {
    requestId: request.id,
    status: request.status,
    version: request.version,
  });
  await settle();
}

/** A stub whose reply arrives only when the test calls `send`. */
export function createDeferredReply(reply: unknown) {
  let resolveReply: (value: unknown) => void;
  const pendingReply = new Promise((resolve) => (resolveReply = resolve));
  return {
    stub: () => pendingReply,
    async send() {
      resolveReply(reply);
      await settle();
    },
  };
}
