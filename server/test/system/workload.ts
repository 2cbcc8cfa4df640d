import { randomUUID } from "node:crypto";
import type { Response } from "supertest";
import { expect } from "vitest";
import type { Coordinates } from "../../src/core/coordinates";
import { JOB_STAGES } from "../../src/requests/input-schemas";
import { ACTIVE_REQUEST_STATUSES } from "../../src/requests/state-machine";
import { createTestProfessional } from "../support/professionals";
import { createTestDriver } from "../support/users";
import { createTestVehicle } from "../support/vehicles";
import { type AppClient, connectAppClient } from "./app-client";

const PING_INTERVAL_MS = 10_000;

function getBody(response: Response) {
  expect(response.ok, response.text).toBe(true);
  return response.body;
}

/** Plays drivers and professionals, and records everything that the server confirmed to them. */
export class Workload {
  readonly observations: { id: string; version: number; status: string; role: string; at: Date }[] =
    [];
  readonly offerIds: string[] = [];
  readonly ratedRequestIds: string[] = [];
  requestCount = 0;

  constructor(private readonly serverUrl: string) {}

  async runDriver(
    pickup: Coordinates,
    { isHiring, shouldRepeat }: { isHiring: boolean; shouldRepeat(): boolean },
  ) {
    const driver = await createTestDriver();
    const vehicle = await createTestVehicle(driver);
    const client = connectAppClient(driver.token, this.serverUrl);
    const input = {
      service: "jump",
      vehicleId: vehicle.id,
      pickup: { ...pickup, address: "Rua A, 1" },
    };

    do await this.followRequest(client, input, isHiring);
    while (shouldRepeat());
    client.close();
  }

  async runProfessional(position: Coordinates, stopSignal: AbortSignal) {
    const { token } = await createTestProfessional({ position });
    const client = connectAppClient(token, this.serverUrl);
    const pingTimer = setInterval(
      () => client.socket.volatile.emit("pro:ping", position),
      PING_INTERVAL_MS,
    );

    while (!stopSignal.aborted) {
      const { job } = getBody(await client.send((http) => http.get("/me/active-job")));
      if (job) await this.completeJob(client, job);
      else await this.acceptIncomingRequests(client);
      await client.waitUntilStale();
    }
    clearInterval(pingTimer);
    client.close();
  }

  private recordObservation(role: string, { id, version, status }: Response["body"]) {
    this.observations.push({ id, version, status, role, at: new Date() });
  }

  private async followRequest(client: AppClient, input: object, isHiring: boolean) {
    const key = randomUUID();
    let request = getBody(
      await client.send((http) => http.post("/requests", input).set("Idempotency-Key", key)),
    );
    const path = `/requests/${request.id}`;
    this.requestCount += 1;
    this.recordObservation("driver", request);

    while (ACTIVE_REQUEST_STATUSES.includes(request.status)) {
      if (isHiring && request.status === "searching") await this.hireFirstOffer(client, path);
      await client.waitUntilStale();
      request = getBody(await client.send((http) => http.get(path)));
      this.recordObservation("driver", request);
    }

    if (request.status !== "completed") return;
    getBody(await client.send((http) => http.put(`${path}/rating`, { stars: 5 })));
    this.ratedRequestIds.push(request.id);
  }

  private async hireFirstOffer(client: AppClient, requestPath: string) {
    const [offer] = getBody(await client.send((http) => http.get(`${requestPath}/offers`))).items;
    if (!offer) return;

    const response = await client.send((http) =>
      http.post(`${requestPath}/hire`, { offerId: offer.id }),
    );
    if (response.status !== 409) this.recordObservation("driver", getBody(response));
  }

  private async acceptIncomingRequests(client: AppClient) {
    const { items } = getBody(await client.send((http) => http.get("/incoming-requests")));
    for (const { requestId, offer } of items) {
      if (offer) continue;
      const response = await client.send((http) =>
        http.post(`/incoming-requests/${requestId}/accept`),
      );
      if (response.status !== 409) this.offerIds.push(getBody(response).id);
    }
  }

  private async completeJob(client: AppClient, job: { id: string }) {
    this.recordObservation("professional", job);
    for (const status of JOB_STAGES) {
      const response = await client.send((http) =>
        http.post(`/jobs/${job.id}/status`, { status, paymentMethod: "cash" }),
      );
      this.recordObservation("professional", getBody(response));
    }
  }
}
