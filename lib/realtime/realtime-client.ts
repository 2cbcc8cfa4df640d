import type { ClientEvents, ErrorBody, ServerEvents } from "@/lib/api/generated";

/** The server's events, and two about the connection itself. */
export type RealtimeEvents = ServerEvents & { connected: undefined; unauthenticated: undefined };

export interface Acknowledgement {
  error: ErrorBody | null;
}

export interface RealtimeClient {
  /** Connects, and reconnects with backoff until `disconnect` is called. */
  connect(token: string): void;
  disconnect(): void;
  isConnected(): boolean;
  /** Returns the unsubscribe function. */
  subscribe<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  /** Rejects when the socket is down or no acknowledgement arrives in time. Nothing is buffered. */
  send<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<Acknowledgement>;
}
