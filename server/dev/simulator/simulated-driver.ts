import { randomUUID } from "node:crypto";
import type { Coordinates } from "../../src/core/coordinates";
import type { IncomingRequest } from "../../src/matching/schemas";
import type { LocationInput } from "../../src/requests/input-schemas";
import type { JobView, ServiceRequest } from "../../src/requests/schemas";
import { ACTIVE_REQUEST_STATUSES } from "../../src/requests/state-machine";
import type { Presence } from "../../src/tracking/schemas";
import type { ApiClient } from "../api-client";
import { runStep, type Simulation, waitTicks } from "./simulation";

const POLL_TICKS = 3;
const TICKS_BETWEEN_REQUESTS = 20;
const PICKUP_OFFSET = { lat: 0.012, lng: -0.018 };
const DROPOFF_OFFSET = { lat: 0.03, lng: -0.085 };

/** Requests a tow near the test professional while they are online, and hires only them. */
export class SimulatedDriver {
  private previousLastSeenAt: Presence["lastSeenAt"] | undefined;

  constructor(
    private readonly simulation: Simulation,
    private readonly client: ApiClient,
    /** A second session of the test professional, used only to read. */
    private readonly professionalClient: ApiClient,
  ) {}

  async run(): Promise<void> {
    while (!this.simulation.signal.aborted) {
      await runStep(this.simulation, async () => {
        await waitTicks(this.simulation, POLL_TICKS);
        const request = await this.findOrSendRequest();
        if (!request) return;
        await this.followRequest(request);
        await waitTicks(this.simulation, TICKS_BETWEEN_REQUESTS);
      });
    }
  }

  /** A professional who closed the app stays online but stops pinging. */
  private async findIdleProfessionalPosition(): Promise<Coordinates | null> {
    const presence = await this.professionalClient.get<Presence>("/me/presence");
    const hasNewPing = presence.lastSeenAt !== this.previousLastSeenAt;
    this.previousLastSeenAt = presence.lastSeenAt;
    if (!presence.isOnline || !hasNewPing) return null;

    const { job } = await this.professionalClient.get<{ job: JobView | null }>("/me/active-job");
    return job ? null : presence.position;
  }

  private async describeLocation(origin: Coordinates, offset: Coordinates): Promise<LocationInput> {
    const lat = origin.lat + offset.lat;
    const lng = origin.lng + offset.lng;
    const { label } = await this.client.get<{ label: string }>(
      `/geocoding/reverse?lat=${lat}&lng=${lng}`,
    );
    return { lat, lng, address: label };
  }

  private async findOrSendRequest(): Promise<ServiceRequest | null> {
    const { request } = await this.client.get<{ request: ServiceRequest | null }>(
      "/me/active-request",
    );
    if (request) return request;
    const position = await this.findIdleProfessionalPosition();
    if (!position) return null;

    const vehicles = await this.client.get<{ items: { id: string }[] }>("/vehicles");
    return this.client.send({
      method: "POST",
      path: "/requests",
      headers: { "Idempotency-Key": randomUUID() },
      body: {
        service: "tow",
        vehicleId: vehicles.items[0]?.id,
        pickup: await this.describeLocation(position, PICKUP_OFFSET),
        dropoff: await this.describeLocation(position, DROPOFF_OFFSET),
        rolls: true,
        notes: "O motor apagou. Estou em frente ao posto, com o pisca-alerta ligado.",
      },
    });
  }

  /** Hires the test professional's offer, or cancels once they have declined or timed out. */
  private async decideSearch(requestId: string): Promise<void> {
    const { items } = await this.professionalClient.get<{ items: IncomingRequest[] }>(
      "/incoming-requests",
    );
    const incomingRequest = items.find((item) => item.requestId === requestId);
    if (!incomingRequest) await this.client.post(`/requests/${requestId}/cancel`);
    else if (incomingRequest.offer) {
      await this.client.post(`/requests/${requestId}/hire`, { offerId: incomingRequest.offer.id });
    }
  }

  private async followRequest(initialRequest: ServiceRequest): Promise<void> {
    let request = initialRequest;
    while (ACTIVE_REQUEST_STATUSES.includes(request.status)) {
      await waitTicks(this.simulation, POLL_TICKS);
      if (request.status === "searching") await this.decideSearch(request.id);
      request = await this.client.get(`/requests/${request.id}`);
    }
    if (request.status === "completed") {
      await this.client.put(`/requests/${request.id}/rating`, {
        stars: 5,
        comment: "Rápido e atencioso. Obrigada!",
      });
    }
  }
}
