import { describe, expect, it } from "vitest";
import openApiDocument from "../../openapi.json";
import { MAX_SOCKET_MESSAGE_BYTES } from "../../src/core/realtime/socket-server";
import { SAO_PAULO } from "../support/locations";
import { createTestProfessional } from "../support/professionals";
import { createTestJob } from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";
import { createTestReviewer } from "../support/users";
import { listMalformedJsonTexts } from "./malformed-values";
import { createUserWithRole, listDeniedRoles } from "./operations";

const { ClientEvents, ServerEvents } = openApiDocument.components.schemas;

/** Connects the professional of a job, and returns a valid payload for each client event. */
async function connectHiredProfessional() {
  const { professional, request } = await createTestJob();
  const payloads: Record<string, object> = {
    "pro:ping": { ...SAO_PAULO, at: server.clock.now().toISOString() },
    "job:status": { requestId: request.id, status: "en_route", paymentMethod: "cash" },
  };
  return { professional, payloads, client: await connectSocket(professional.token) };
}

describe("socket connection", () => {
  it.each(["", "unknown", "a\u0000b"])("is refused with token %j", async (token) => {
    await expect(connectSocket(token)).rejects.toThrow("unauthenticated");
  });

  it("is closed by a message that exceeds the size limit", async () => {
    const { client } = await connectHiredProfessional();

    client.socket.emit("pro:ping", "x".repeat(MAX_SOCKET_MESSAGE_BYTES));

    await expect.poll(() => client.socket.connected).toBe(false);
  });

  it.each(["error", "deliveries", "request:status", "__proto__"])(
    "ignores a client event called %s",
    async (eventName) => {
      const { client } = await connectHiredProfessional();

      client.socket.emit(eventName, {});

      expect(await client.emit("pro:ping", SAO_PAULO)).toEqual({ error: null });
    },
  );
});

describe.each(ClientEvents.required)("client event %s", (eventName) => {
  it("is accepted from the hired professional", async () => {
    const { client, payloads } = await connectHiredProfessional();

    expect(await client.emit(eventName, payloads[eventName])).toEqual({ error: null });
  });

  it.each(listDeniedRoles({ roles: ["professional"] }))("is forbidden to role %s", async (role) => {
    const client = await connectSocket((await createUserWithRole(role)).token);

    const { error } = await client.emit(eventName, {});

    expect(error.code).toBe("forbidden");
  });

  it("gives no internal error for a malformed field", async () => {
    const { client, payloads } = await connectHiredProfessional();

    for (const text of listMalformedJsonTexts(payloads[eventName])) {
      const { error } = await client.emit(eventName, JSON.parse(text));

      expect.soft(error?.code, text).not.toBe("internal_error");
    }
  });
});

describe("job:status", () => {
  it("does not find the job of another professional", async () => {
    const { payloads } = await connectHiredProfessional();
    const client = await connectSocket((await createTestProfessional()).token);

    const { error } = await client.emit("job:status", payloads["job:status"]);

    expect(error.code).toBe("not_found");
  });
});

describe("a professional who is suspended while connected", () => {
  async function connectAndSuspend() {
    const connection = await connectHiredProfessional();
    const reviewer = await createTestReviewer();
    await reviewer
      .post(`/review/users/${connection.professional.id}/suspend`, { reason: "Fraude" })
      .expect(200);
    return connection;
  }

  it("cannot start the trip", async () => {
    const { client, payloads } = await connectAndSuspend();

    const { error } = await client.emit("job:status", payloads["job:status"]);

    expect(error.code).toBe("not_found");
  });

  it("stays offline after a ping", async () => {
    const { client, professional } = await connectAndSuspend();

    await client.emit("pro:ping", SAO_PAULO);

    expect((await professional.get("/me/presence")).body).toMatchObject({
      isOnline: false,
      position: null,
    });
  });
});

describe("server events", () => {
  it.each([
    ["driver", () => createUserWithRole("driver")],
    ["professional", () => createTestProfessional({ isOnline: false })],
    ["reviewer", createTestReviewer],
  ])("of a whole job do not reach an uninvolved %s", async (_role, createUser) => {
    const client = await connectSocket((await createUser()).token);

    await createTestJob({ status: "completed" });
    // The acknowledgement follows every event that the server has sent to this socket.
    await client.emit("pro:ping", {});

    expect(ServerEvents.required.flatMap(client.listPayloads)).toEqual([]);
  });
});
