import { describe, expect, it } from "vitest";
import { z } from "zod";
import { runInTransaction } from "../../../src/core/database/transaction";
import { dropConnections, runDuringOutage } from "../../support/database-faults";
import { startSecondInstance } from "../../support/second-instance";
import { connectSocket } from "../../support/socket-client";
import { databaseUrl, server } from "../../support/test-server";
import { createTestDriver } from "../../support/users";

const textEvent = { name: "test:text", payload: z.object({ text: z.string() }) };

async function connectDriver(serverUrl: string) {
  const driver = await createTestDriver();
  const client = await connectSocket(driver.token, serverUrl);
  return {
    driver,
    socket: client.socket,
    emitText: (text: string, context = server.context) =>
      context.realtime.emit([driver.id], textEvent, { text }),
    listTexts: () => client.listPayloads(textEvent.name).map((payload) => payload.text),
  };
}

describe("a socket on the emitting instance", () => {
  it("receives an event without the database", async () => {
    const { emitText, listTexts } = await connectDriver(server.url);

    await runDuringOutage(databaseUrl, async () => {
      emitText("local");

      await expect.poll(listTexts).toEqual(["local"]);
    });
  });

  it("receives no event of a transaction that rolled back", async () => {
    const { emitText, listTexts } = await connectDriver(server.url);

    const result = runInTransaction(server.context, async (transaction) => {
      emitText("rolled back", transaction);
      throw new Error("Rollback");
    });
    await expect(result).rejects.toThrow();
    await runInTransaction(server.context, async (transaction) =>
      emitText("committed", transaction),
    );

    await expect.poll(listTexts).toEqual(["committed"]);
  });

  it("receives no event that has no recipients", async () => {
    const { emitText, listTexts } = await connectDriver(server.url);

    server.context.realtime.emit([], textEvent, { text: "unaddressed" });
    emitText("addressed");

    await expect.poll(listTexts).toEqual(["addressed"]);
  });
});

describe("a socket on another instance", () => {
  async function connectRemoteDriver() {
    return connectDriver((await startSecondInstance()).url);
  }

  it("receives a burst of events once each and in order", async () => {
    const { emitText, listTexts } = await connectRemoteDriver();
    const texts = Array.from({ length: 500 }, (_, index) => String(index));

    for (const text of texts) emitText(text);

    await expect.poll(listTexts).toEqual(texts);
  });

  it("receives an event that exceeds the size limit of NOTIFY", async () => {
    const { emitText, listTexts } = await connectRemoteDriver();
    const text = "ã".repeat(10_000);

    emitText(text);

    await expect.poll(listTexts).toEqual([text]);
  });

  it("is disconnected by a sign-out", async () => {
    const { driver, socket } = await connectRemoteDriver();

    await driver.delete("/auth/session");

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("receives events again after each of three connection losses", async () => {
    const { emitText, listTexts } = await connectRemoteDriver();

    for (const text of ["first", "second", "third"]) {
      await dropConnections(databaseUrl);

      await expect
        .poll(() => {
          emitText(text);
          return listTexts();
        })
        .toContain(text);
    }
  });
});
