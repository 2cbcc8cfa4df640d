import type { Test } from "supertest";
import { describe, expect, it, vi } from "vitest";
import { createSession } from "../../src/auth/sessions";
import { runInTransaction } from "../../src/core/database/transaction";
import { deleteAccount, ERASURE_DELAY_MS } from "../../src/privacy/delete-account";
import { createHttpClient } from "../support/http-client";
import {
  createRequestWithOffer,
  createTestJob,
  createTestRequest,
  listOffers,
} from "../support/requests";
import { requestCode, signInByPhone, verifyCode } from "../support/sign-in";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";
import { createTestDriver } from "../support/users";

const phone = "+5511998765432";

describe("DELETE /me", () => {
  it("refuses a driver with an active request", async () => {
    const { driver } = await createTestRequest();

    const response = await driver.delete("/me");

    expect(response).toMatchObject({ status: 409, body: { code: "deletion_blocked" } });
  });

  it("refuses a professional with an active job", async () => {
    const { professional } = await createTestJob();

    const response = await professional.delete("/me");

    expect(response).toMatchObject({ status: 409, body: { code: "deletion_blocked" } });
  });

  it("signs out the user's other devices", async () => {
    const driver = await createTestDriver();
    const otherDevice = createHttpClient(await createSession(server.context, driver.id));

    await driver.delete("/me");

    expect((await otherDevice.get("/me")).status).toBe(401);
  });

  it("disconnects an open socket", async () => {
    const driver = await createTestDriver();
    const { socket } = await connectSocket(driver.token);
    const disconnection = new Promise((resolve) => socket.on("disconnect", resolve));

    await driver.delete("/me");

    expect(await disconnection).toBe("io server disconnect");
  });

  it("closes a professional's open offer", async () => {
    const { driver, professional, request } = await createRequestWithOffer();

    await professional.delete("/me");

    expect(await listOffers(driver, request.id)).toEqual([]);
  });

  it("lets the phone number start a new account before the erasure", async () => {
    const driver = await createTestDriver({ phone });
    await driver.delete("/me");

    const { user } = await signInByPhone(phone);

    expect(user).toMatchObject({ role: null, name: null, suspensionReason: null });
  });

  it("does not lift a suspension", async () => {
    const driver = await createTestDriver({ phone, suspensionReason: "Pedidos falsos" });
    await driver.delete("/me").expect(204);
    await server.advanceClock(ERASURE_DELAY_MS);

    const { user } = await signInByPhone(phone);

    expect(user.suspensionReason).toEqual(expect.any(String));
  });
});

describe("the number of a suspended account whose deletion is in progress", () => {
  async function hasBlockedQuery() {
    const { rowCount } = await server.pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount === 1;
  }

  /** Commits the deletion once the request waits for its lock. */
  async function sendDuringDeletion(request: Test) {
    const driver = await createTestDriver({ phone, suspensionReason: "Pedidos falsos" });
    const { pendingResponse } = await runInTransaction(server.context, async (transaction) => {
      await deleteAccount(transaction, driver.id);
      const pendingResponse = request.then();
      await vi.waitUntil(hasBlockedQuery, 15_000);
      return { pendingResponse };
    });
    return pendingResponse;
  }

  it("passes the suspension on to a simultaneous sign-in", async () => {
    const code = await requestCode(phone);

    const response = await sendDuringDeletion(verifyCode(phone, code));

    expect(response.body.user.suspensionReason).toEqual(expect.any(String));
  });

  it("is refused to a simultaneous phone change", async () => {
    const otherDriver = await createTestDriver();
    const code = await requestCode(phone);

    const response = await sendDuringDeletion(otherDriver.put("/me/phone", { phone, code }));

    expect(response.body.code).toBe("phone_in_use");
  });
});
