import mitt from "mitt";
import type { ClientEvents } from "@/lib/api/generated";
import type {
  Acknowledgement,
  RealtimeClient,
  RealtimeEvents,
} from "@/lib/realtime/realtime-client";

/** An in-memory emitter with the server's event names. */
export class FakeRealtimeClient implements RealtimeClient {
  private readonly emitter = mitt<RealtimeEvents>();
  private isReachable = true;
  token: string | undefined;
  readonly sentEvents: { name: keyof ClientEvents; payload: unknown }[] = [];
  /** Delivers an event as if the server had sent it. */
  readonly emit = this.emitter.emit;
  /** Produces the server's answer to each sent event. */
  acknowledge = async (_name: keyof ClientEvents, _payload: unknown): Promise<Acknowledgement> => ({
    error: null,
  });

  connect(token: string): void {
    this.token = token;
  }

  disconnect(): void {
    this.token = undefined;
  }

  isConnected(): boolean {
    return this.token !== undefined && this.isReachable;
  }

  setReachable(isReachable: boolean): void {
    const wasConnected = this.isConnected();
    this.isReachable = isReachable;
    if (!wasConnected && this.isConnected()) this.emitter.emit("connected");
  }

  subscribe<Name extends keyof RealtimeEvents>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void {
    this.emitter.on(name, listener);
    return () => this.emitter.off(name, listener);
  }

  async send(name: keyof ClientEvents, payload: unknown): Promise<Acknowledgement> {
    if (!this.isConnected()) throw new Error(`Cannot send ${name}: the socket is disconnected`);
    this.sentEvents.push({ name, payload });
    return this.acknowledge(name, payload);
  }
}
