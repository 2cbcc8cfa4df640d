import { EventEmitter, once } from "node:events";
import { io } from "socket.io-client";
import type { Test } from "supertest";
import { expect, vi } from "vitest";
import { createHttpClient } from "../support/http-client";

const POLL_INTERVAL_MS = 10_000;
const RETRY_OPTIONS = { interval: 500, timeout: 60_000 };

/** Behaves as the app does: retries calls, and refetches after an event, a reconnect or a poll. */
export function connectAppClient(token: string, serverUrl: string) {
  const httpClient = createHttpClient(token, serverUrl);
  const socket = io(serverUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
  const invalidations = new EventEmitter();
  let nextInvalidation = once(invalidations, "invalidate");

  const invalidate = () => invalidations.emit("invalidate");
  socket.on("connect", invalidate).onAny(invalidate);
  const pollTimer = setInterval(() => {
    // Socket.IO does not reconnect by itself after the server has refused a connection.
    if (!socket.active) socket.connect();
    invalidate();
  }, POLL_INTERVAL_MS);

  return {
    socket,

    /** Repeats the call after a lost connection or a 503. */
    send: (buildRequest: (client: typeof httpClient) => Test) =>
      vi.waitFor(
        async () =>
          buildRequest(httpClient).expect((response) => expect(response.status).not.toBe(503)),
        RETRY_OPTIONS,
      ),

    async waitUntilStale() {
      await nextInvalidation;
      nextInvalidation = once(invalidations, "invalidate");
    },

    close() {
      clearInterval(pollTimer);
      socket.close();
    },
  };
}

export type AppClient = ReturnType<typeof connectAppClient>;
