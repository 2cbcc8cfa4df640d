import type { UseMutationResult } from "@tanstack/react-query";
import { createRequest, type RequestInput, type ServiceRequest } from "@/lib/api/generated";
import { useRequestDraft } from "./use-request-draft";
import { useRequestMutation } from "./use-requests";
import { useServices } from "./use-runtime";

interface SendRequestOptions {
  /** Runs even when the user has left the screen. */
  onSent(requestId: string): void;
}

/** Sends the same input with the same idempotency key, also after a restart. It never queues. */
export function useSendRequestMutation({
  onSent,
}: SendRequestOptions): UseMutationResult<ServiceRequest, Error, RequestInput> {
  const { device } = useServices();
  const { draft, updateDraft, clearDraft } = useRequestDraft();

  function sendRequest(input: RequestInput): Promise<{ data: ServiceRequest }> {
    const inputJson = JSON.stringify(input);
    const submission =
      draft.submission?.inputJson === inputJson
        ? draft.submission
        : { idempotencyKey: device.generateUuid(), inputJson };
    updateDraft({ submission });
    return createRequest({
      body: input,
      headers: { "idempotency-key": submission.idempotencyKey },
    });
  }

  return useRequestMutation(sendRequest, ({ id }) => {
    onSent(id);
    clearDraft();
  });
}
