import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/core/database/transaction";
import { lockUser } from "../../src/users/locking";
import { createTestProfessional, type ProfessionalOptions } from "../support/professionals";
import { createTestRequest, listIncomingRequests, listOffers } from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";

const INSTANT_QUOTE = {
  isInstantQuoteEnabled: true,
  instantQuoteMaxPickupKm: 5,
  instantQuoteMaxTowKm: 20,
};

describe("instant quotes", () => {
  it("gives the driver an offer as soon as the request is sent", async () => {
    await createTestProfessional(INSTANT_QUOTE);

    const { driver, request } = await createTestRequest();

    expect(await listOffers(driver, request.id)).toMatchObject([
      { priceCents: 23_000, isInstant: true },
    ]);
  });

  it("alerts the professional to the offer", async () => {
    const professional = await createTestProfessional(INSTANT_QUOTE);
    const socket = await connectSocket(professional.token);

    await createTestRequest();

    expect(await socket.waitForEvent("request:incoming")).toMatchObject({
      offer: { isInstant: true },
    });
  });

  it.each<[string, ProfessionalOptions, object]>([
    ["they are off", { isInstantQuoteEnabled: false }, {}],
    ["the pick-up is too far", { instantQuoteMaxPickupKm: 4 }, {}],
    ["the tow is too long", { instantQuoteMaxTowKm: 19 }, {}],
    ["the vehicle does not roll", {}, { rolls: false }],
  ])("asks first when %s", async (_, settings, input) => {
    const professional = await createTestProfessional({ ...INSTANT_QUOTE, ...settings });

    await createTestRequest({ input });

    expect(await listIncomingRequests(professional)).toMatchObject([{ offer: null }]);
  });

  it("asks first while another transaction changes the professional", async () => {
    const professional = await createTestProfessional(INSTANT_QUOTE);

    await runInTransaction(server.context, async (transaction) => {
      await lockUser(transaction, professional.id);
      await createTestRequest();
    });

    expect(await listIncomingRequests(professional)).toMatchObject([{ offer: null }]);
  });

  it("lets the professional withdraw the offer", async () => {
    const professional = await createTestProfessional(INSTANT_QUOTE);
    const { driver, request } = await createTestRequest();

    await professional.post(`/incoming-requests/${request.id}/decline`);

    expect(await listOffers(driver, request.id)).toEqual([]);
  });
});
