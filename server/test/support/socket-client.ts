import { io } from "socket.io-client";
import { onTestFinished, vi } from "vitest";
import { server } from "./test-server";

/** Connects a real socket that records every event and closes when the test ends. */
export async function connectSocket(token: string, serverUrl = server.url) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());

  const events: { name: string; payload: Record<string, unknown> }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.on("connect", resolve).on("connect_error", reject),
  );

  const listPayloads = (name: string) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  return {
    socket,
    listPayloads,
    /** Resolves with the payload of the event called `name` at position `index` in arrival order. */
    waitForEvent: (name: string, index = 0) =>
      vi.waitUntil(() => listPayloads(name)[index], { timeout: 10_000, interval: 5 }),
    emit: (name: string, payload: unknown) => socket.emitWithAck(name, payload),
  };
}
