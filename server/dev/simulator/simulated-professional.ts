import { randomInt } from "node:crypto";
import { io } from "socket.io-client";
import type { Coordinates } from "../../src/core/coordinates";
import type { IncomingRequest } from "../../src/matching/schemas";
import type { JobStatusInput } from "../../src/requests/input-schemas";
import type { JobView } from "../../src/requests/schemas";
import type { ApiClient } from "../api-client";
import { interpolateRoute } from "./interpolate-route";
import { runStep, type Simulation, waitTicks } from "./simulation";

const IDLE_PING_INTERVAL_MS = 10_000;
const MAX_ANSWER_TICKS = 6;
const STAGE_TICKS = 4;
const DRIVE_PING_COUNT = 14;
const DRIVE_PING_TICKS = 2;

/** Accepts every request and, when hired, completes the job in at most 64 ticks. */
export class SimulatedProfessional {
  private position: Coordinates;

  constructor(
    private readonly simulation: Simulation,
    private readonly client: ApiClient,
    private readonly basePosition: Coordinates,
  ) {
    this.position = basePosition;
  }

  async start(): Promise<void> {
    const { simulation, client } = this;
    const socket = io(simulation.serverUrl, {
      auth: { token: client.token },
      transports: ["websocket"],
      forceNew: true,
    });
    socket.on("request:incoming", (request: IncomingRequest) =>
      runStep(simulation, () => this.acceptRequest(request)),
    );
    socket.on("request:status", ({ status }: Pick<JobView, "status">) => {
      if (status === "hired") void this.performActiveJob();
    });
    const pingTimer = setInterval(
      () => socket.emit("pro:ping", this.position),
      IDLE_PING_INTERVAL_MS,
    );
    simulation.signal.addEventListener("abort", () => {
      clearInterval(pingTimer);
      socket.close();
    });

    await new Promise<void>((resolve, reject) =>
      socket.once("connect", resolve).once("connect_error", reject),
    );
    await client.put("/me/presence", { isOnline: true, position: this.position });
    // A restart of the server may have interrupted a job.
    void this.performActiveJob();
  }

  private async acceptRequest({ requestId }: IncomingRequest): Promise<void> {
    await waitTicks(this.simulation, randomInt(1, MAX_ANSWER_TICKS + 1));
    await this.client.post(`/incoming-requests/${requestId}/accept`);
  }

  private async performActiveJob(): Promise<void> {
    await runStep(this.simulation, async () => {
      let { job } = await this.client.get<{ job: JobView | null }>("/me/active-job");
      if (job?.status === "hired") job = await this.advanceJob(job, "en_route");
      if (job?.status === "en_route") job = await this.advanceJob(job, "arrived");
      if (job?.status === "arrived") job = await this.advanceJob(job, "in_service");
      if (job?.status === "in_service") await this.advanceJob(job, "completed");
    });
    await runStep(this.simulation, () => this.moveTo(this.basePosition));
  }

  /** Spends the time of the job's current stage, then reports `status`. */
  private async advanceJob(job: JobView, status: JobStatusInput["status"]): Promise<JobView> {
    const route = job.status === "hired" ? null : job.tracking?.route;
    if (route) await this.driveRoute(job, route.geometry);
    else await waitTicks(this.simulation, STAGE_TICKS);
    return this.client.post(`/jobs/${job.id}/status`, { status, paymentMethod: "cash" });
  }

  private async driveRoute(job: JobView, geometry: Coordinates[]): Promise<void> {
    const start = this.position;
    for (let pingNumber = 1; pingNumber <= DRIVE_PING_COUNT; pingNumber++) {
      await waitTicks(this.simulation, DRIVE_PING_TICKS);
      const { status } = await this.client.get<JobView>(`/jobs/${job.id}`);
      if (status === "cancelled") return;
      await this.moveTo(interpolateRoute(start, geometry, pingNumber / DRIVE_PING_COUNT));
    }
  }

  private async moveTo(position: Coordinates): Promise<void> {
    this.position = position;
    await this.client.post("/me/pings", position);
  }
}
