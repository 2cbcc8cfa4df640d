import mitt from "mitt";
import { io, type Socket } from "socket.io-client";
import type { RealtimeClient, RealtimeEvents } from "./realtime-client";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
const MAX_RECONNECTION_DELAY_MS = 5000;

export function createSocketRealtimeClient(apiUrl: string): RealtimeClient {
  const emitter = mitt<RealtimeEvents>();
  let socket: Socket | undefined;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself, except after the server refused or closed the connection.
  function reconnectIfInactive(): void {
    if (!socket || socket.active) return;
    reconnectionTimer = setTimeout(
      () => socket?.connect(),
      MAX_RECONNECTION_DELAY_MS * Math.random(),
    );
  }

  return {
    connect(token) {
      socket = io(apiUrl, {
        auth: { token },
        transports: ["websocket"],
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.onAny((name, payload) => emitter.emit(name, payload));
      socket.on("connect", () => emitter.emit("connected"));
      socket.on("disconnect", reconnectIfInactive);
      socket.on("connect_error", (error) => {
        if (error.message === "unauthenticated") emitter.emit("unauthenticated");
        else reconnectIfInactive();
      });
    },
    disconnect() {
      clearTimeout(reconnectionTimer);
      socket?.off().disconnect();
      socket = undefined;
    },
    isConnected: () => socket?.connected ?? false,
    subscribe(name, listener) {
      emitter.on(name, listener);
      return () => emitter.off(name, listener);
    },
    async send(name, payload) {
      if (!socket?.connected) throw new Error(`Cannot send ${name}: the socket is disconnected`);
      return socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(name, payload);
    },
  };
}
