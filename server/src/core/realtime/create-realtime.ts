import type { Server } from "socket.io";
import type { Realtime } from "./realtime";

const RELAY_EVENT_NAME = "deliveries";
const RELAY_WINDOW_MS = 50;

interface Delivery {
  userIds: string[];
  eventName: string;
  payload: unknown;
}

/**
 * Rooms are named by user id and by session id. An empty room list would address every socket.
 *
 * The adapter's own broadcast delivers locally only after its NOTIFY has returned. Here local
 * sockets are served at once, and the events of RELAY_WINDOW_MS reach other instances together.
 */
export function createRealtime(socketServer: Server): Realtime {
  const pendingDeliveries: Delivery[] = [];

  function deliverLocally({ userIds, eventName, payload }: Delivery): void {
    socketServer.local.to(userIds).emit(eventName, payload);
  }

  function relayPendingDeliveries(): void {
    socketServer.serverSideEmit(RELAY_EVENT_NAME, pendingDeliveries.splice(0));
  }

  socketServer.on(RELAY_EVENT_NAME, (deliveries: Delivery[]) => deliveries.forEach(deliverLocally));

  return {
    emit(userIds, event, payload) {
      if (userIds.length === 0) return;

      const delivery = { userIds, eventName: event.name, payload: event.payload.parse(payload) };
      deliverLocally(delivery);
      if (pendingDeliveries.length === 0) setTimeout(relayPendingDeliveries, RELAY_WINDOW_MS);
      pendingDeliveries.push(delivery);
    },
    disconnectSessions(sessionIds) {
      if (sessionIds.length > 0) socketServer.in(sessionIds).disconnectSockets(true);
    },
  };
}
