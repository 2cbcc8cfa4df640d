import { describe, expect, it } from "vitest";
import { createHttpClient } from "../support/http-client";
import { SAO_PAULO } from "../support/locations";
import { createTestProfessional } from "../support/professionals";
import { createRequestWithOffer, createTestJob } from "../support/requests";
import { startSecondInstance } from "../support/second-instance";
import { connectSocket } from "../support/socket-client";
import { createTestDriver } from "../support/users";

/** The driver uses only the first instance and the professional only the second. */
async function hireAcrossInstances() {
  const { url } = await startSecondInstance();
  const driver = await createTestDriver();
  const professional = await createTestProfessional();
  const driverSocket = await connectSocket(driver.token);
  const professionalSocket = await connectSocket(professional.token, url);

  const { request, offer } = await createTestJob({
    driver,
    professional: { ...professional, ...createHttpClient(professional.token, url) },
  });
  return { driverSocket, professionalSocket, requestId: request.id, offerId: offer.id };
}

describe("a driver and a professional on different instances", () => {
  it("the professional receives the request", async () => {
    const { professionalSocket, requestId } = await hireAcrossInstances();

    expect(await professionalSocket.waitForEvent("request:incoming")).toMatchObject({ requestId });
  });

  it("the driver receives the offer", async () => {
    const { driverSocket, offerId } = await hireAcrossInstances();

    expect(await driverSocket.waitForEvent("offer:new")).toMatchObject({ id: offerId });
  });

  it("the professional learns of the hire", async () => {
    const { professionalSocket, requestId } = await hireAcrossInstances();

    expect(await professionalSocket.waitForEvent("request:status")).toMatchObject({
      requestId,
      status: "hired",
    });
  });

  it("the driver receives the professional's position", async () => {
    const { driverSocket, professionalSocket } = await hireAcrossInstances();

    await professionalSocket.emit("pro:ping", SAO_PAULO);

    expect(await driverSocket.waitForEvent("pro:location")).toMatchObject(SAO_PAULO);
  });
});

describe("two drivers on different instances", () => {
  it("only one hires the same professional", async () => {
    const { url } = await startSecondInstance();
    const first = await createRequestWithOffer();
    const second = await createRequestWithOffer({ professional: first.professional });
    const secondDriver = createHttpClient(second.driver.token, url);

    const responses = await Promise.all([
      first.driver.post(`/requests/${first.request.id}/hire`, { offerId: first.offer.id }),
      secondDriver.post(`/requests/${second.request.id}/hire`, { offerId: second.offer.id }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
