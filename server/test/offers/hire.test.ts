import { describe, expect, it } from "vitest";
import { SECOND_MS } from "../../src/core/clock";
import { createTestProfessionals } from "../support/professionals";
import {
  createRequestWithOffer,
  createRequestWithTwoOffers,
  createTestJob,
  createTestRequest,
  listOffers,
  postHire,
  sendOffer,
} from "../support/requests";
import { connectSocket } from "../support/socket-client";
import { server } from "../support/test-server";

const UNAVAILABLE = {
  status: 409,
  body: { code: "offer_unavailable", message: "Offer no longer available" },
};

describe("POST /requests/{id}/hire", () => {
  it("returns the request with the professional and the fixed price", async () => {
    const { driver, professional, offer } = await createRequestWithOffer();

    const response = await postHire(driver, offer);

    expect(response.body).toMatchObject({
      status: "hired",
      hiredOfferId: offer.id,
      priceCents: 23_000,
      professional: { id: professional.id, truckPlate: "GUI2C40" },
    });
  });

  it("tells the hired professional", async () => {
    const { driver, professional, offer } = await createRequestWithOffer();
    const socket = await connectSocket(professional.token);

    await postHire(driver, offer);

    expect(await socket.waitForEvent("request:status")).toMatchObject({ status: "hired" });
  });

  it("tells the other professionals that the request is taken", async () => {
    const { driver, request, offer, otherProfessional } = await createRequestWithTwoOffers();
    const socket = await connectSocket(otherProfessional.token);

    await postHire(driver, offer);

    expect(await socket.waitForEvent("request:taken")).toEqual({ requestId: request.id });
  });

  it("closes the other offers of the request", async () => {
    const { driver, request, offer } = await createRequestWithTwoOffers();

    await postHire(driver, offer);

    expect(await listOffers(driver, request.id)).toEqual([]);
  });

  it("closes the professional's offers to other drivers", async () => {
    const { driver, professional, offer } = await createRequestWithOffer();
    const other = await createRequestWithOffer({ professional });

    await postHire(driver, offer);

    expect(await listOffers(other.driver, other.request.id)).toEqual([]);
  });

  it.each(["hired", "arrived", "completed"] as const)(
    "changes nothing when repeated at %s",
    async (status) => {
      const { driver, request, offer } = await createTestJob({ status });

      const response = await postHire(driver, offer);

      expect(response.body).toEqual(request);
    },
  );

  it("refuses the offer of a professional who went offline and came back", async () => {
    const { driver, professional, offer } = await createRequestWithOffer();
    await professional.put("/me/presence", { isOnline: false });
    await professional.put("/me/presence", { isOnline: true, position: professional.position });

    expect(await postHire(driver, offer)).toMatchObject(UNAVAILABLE);
  });

  it("refuses a professional not seen for 60 s", async () => {
    const { driver, offer } = await createRequestWithOffer();
    await server.advanceClock(61 * SECOND_MS);

    expect(await postHire(driver, offer)).toMatchObject(UNAVAILABLE);
  });

  it("accepts an offer past its countdown while its professional pings", async () => {
    const { driver, professional, offer } = await createRequestWithOffer();
    await server.advanceClock(170 * SECOND_MS);
    await professional.sendPing();

    expect((await postHire(driver, offer)).status).toBe(200);
  });

  it("refuses an offer at the deadline, before the expiry job has run", async () => {
    const { driver, professional, request, offer } = await createRequestWithOffer();
    server.clock.time = new Date(request.searchExpiresAt);
    await professional.sendPing();

    expect(await postHire(driver, offer)).toMatchObject(UNAVAILABLE);
  });

  it("refuses an offer of another request", async () => {
    const { offer } = await createRequestWithOffer();
    const { driver, request } = await createTestRequest();

    expect(await postHire(driver, { id: offer.id, requestId: request.id })).toMatchObject(
      UNAVAILABLE,
    );
  });
});

describe("concurrent hires", () => {
  it("gives one professional to exactly one of two drivers", async () => {
    const first = await createRequestWithOffer();
    const second = await createRequestWithOffer({ professional: first.professional });

    const responses = await Promise.all(
      [first, second].map(({ driver, offer }) => postHire(driver, offer)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it("hires exactly one of two offers of a request", async () => {
    const { driver, offer, otherOffer } = await createRequestWithTwoOffers();

    const responses = await Promise.all([postHire(driver, offer), postHire(driver, otherOffer)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it("does not deadlock when each hire closes offers of the others", async () => {
    const professionals = await createTestProfessionals(6);
    const hires = await Promise.all(
      professionals.map((professional) => createRequestWithOffer({ professional })),
    );
    await Promise.all(
      hires.flatMap(({ request }) =>
        professionals.map((professional) => sendOffer(professional, request.id)),
      ),
    );

    const responses = await Promise.all(hires.map(({ driver, offer }) => postHire(driver, offer)));

    expect(responses.map((response) => response.status)).toEqual(Array(6).fill(200));
  });
});
