import { setTimeout } from "node:timers/promises";
import { ApiCallError, ApiClient } from "../api-client";

export interface Simulation {
  serverUrl: string;
  /** The unit of every delay. */
  tickMs: number;
  /** Stops the simulated users. */
  signal: AbortSignal;
  reportError(error: unknown): void;
}

export function waitTicks({ tickMs, signal }: Simulation, tickCount: number): Promise<void> {
  return setTimeout(tickMs * tickCount, undefined, { signal });
}

/** A simulated user continues after any error. A 409 means only that another user acted first. */
export async function runStep(simulation: Simulation, step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch (error) {
    const isConflict = error instanceof ApiCallError && error.status === 409;
    if (!isConflict && !simulation.signal.aborted) simulation.reportError(error);
  }
}

export async function readVerificationCode(
  client: ApiClient,
  phone: string,
): Promise<string | undefined> {
  const { text } = await client.get<{ text: string }>(
    `/dev/sms?phone=${encodeURIComponent(phone)}`,
  );
  return text.match(/\d{6}/)?.[0];
}

export async function signIn({ serverUrl }: Simulation, phone: string): Promise<ApiClient> {
  const anonymous = new ApiClient(serverUrl);
  await anonymous.post("/auth/code", { phone });
  const code = await readVerificationCode(anonymous, phone);
  const { token } = await anonymous.post<{ token: string }>("/auth/verify", { phone, code });
  return new ApiClient(serverUrl, token);
}
