import { describe, expect, it } from "vitest";
import { MINUTE_MS } from "../../src/core/clock";
import { JOB_STAGES } from "../../src/requests/input-schemas";
import { createTestProfessional } from "../support/professionals";
import { createTestJob, getRequest } from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";

describe("POST /jobs/{id}/status", () => {
  it("records each stage with its actor", async () => {
    const { request } = await createTestJob({ status: "completed" });

    expect(request.timeline).toMatchObject([
      { status: "searching", actorRole: "driver" },
      { status: "hired", actorRole: "driver" },
      ...JOB_STAGES.map((status) => ({ status, actorRole: "professional" })),
    ]);
  });

  it("records the server's time of the change", async () => {
    const { professional, request } = await createTestJob();
    await server.advanceClock(MINUTE_MS);

    const response = await professional.post(`/jobs/${request.id}/status`, { status: "en_route" });

    expect(response.body.timeline.at(-1).at).toBe(server.clock.now().toISOString());
  });

  it("refuses to skip a stage", async () => {
    const { professional, request } = await createTestJob();

    const response = await professional.post(`/jobs/${request.id}/status`, { status: "arrived" });

    expect(response.body.code).toBe("invalid_transition");
  });

  it.each(JOB_STAGES)("changes nothing when %s is replayed after completion", async (status) => {
    const { driver, professional, request } = await createTestJob({ status: "completed" });

    await professional
      .post(`/jobs/${request.id}/status`, { status, paymentMethod: "debit" })
      .expect(200);

    expect(await getRequest(driver, request.id)).toEqual(request);
  });

  it("returns 404 to a professional who is not hired", async () => {
    const { request } = await createTestJob();
    const professional = await createTestProfessional();

    const response = await professional.post(`/jobs/${request.id}/status`, { status: "en_route" });

    expect(response.status).toBe(404);
  });
});

describe("the job:status event", () => {
  it("sends the driver the new status and version", async () => {
    const { driver, professional, request } = await createTestJob();
    const driverSocket = await connectSocket(driver.token);
    const professionalSocket = await connectSocket(professional.token);

    await professionalSocket.emit("job:status", { requestId: request.id, status: "en_route" });

    expect(await driverSocket.waitForEvent("request:status")).toEqual({
      requestId: request.id,
      status: "en_route",
      version: request.version + 1,
    });
  });

  it("reports that the driver cancelled meanwhile", async () => {
    const { driver, professional, request } = await createTestJob();
    await driver.post(`/requests/${request.id}/cancel`);
    const socket = await connectSocket(professional.token);

    const acknowledgement = await socket.emit("job:status", {
      requestId: request.id,
      status: "en_route",
    });

    expect(acknowledgement.error.code).toBe("job_not_active");
  });
});
