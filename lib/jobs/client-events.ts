import { type AppErrorCode, getErrorCode } from "@/lib/api/errors";
import { changeJobStatus, type Coordinates, sendPing } from "@/lib/api/generated";
import type { RealtimeClient } from "@/lib/realtime/realtime-client";
import { getServerTime } from "@/lib/server-clock";
import type { StatusChange } from "./job-status";

// None of these is a decision about the change itself, so the same change can succeed later.
const RETRYABLE_ERROR_CODES: AppErrorCode[] = [
  "offline",
  "unauthenticated",
  "rate_limited",
  "internal_error",
  "service_unavailable",
];

export function isRetryableError(code: AppErrorCode): boolean {
  return RETRYABLE_ERROR_CODES.includes(code);
}

/** Sends by socket, or by HTTP when the socket fails. Resolves with the error code, or null on success. */
export async function sendStatusChange(
  realtime: RealtimeClient,
  change: StatusChange,
): Promise<AppErrorCode | null> {
  try {
    const { error } = await realtime.send("job:status", change);
    return error?.code ?? null;
  } catch {
    const { requestId, ...body } = change;
    return changeJobStatus({ path: { id: requestId }, body }).then(() => null, getErrorCode);
  }
}

/** Sends by socket, or by HTTP when the socket fails. A lost ping is superseded by the next one. */
export async function sendPosition(realtime: RealtimeClient, position: Coordinates): Promise<void> {
  const ping = { ...position, at: new Date(getServerTime()).toISOString() };
  try {
    await realtime.send("pro:ping", ping);
  } catch {
    await sendPing({ body: ping, throwOnError: false });
  }
}
