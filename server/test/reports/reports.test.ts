import { describe, expect, it } from "vitest";
import {
  purgeUploadsHandler,
  UNATTACHED_UPLOAD_LIFETIME_MS,
} from "../../src/documents/purge-uploads";
import { MAX_REPORT_COUNT_PER_JOB } from "../../src/reports/reports";
import { createTestDocument } from "../support/documents";
import { createReportedJob, postReport, REPORT } from "../support/reports";
import { createRequestWithOffer, createTestJob } from "../support/requests";
import { server } from "../support/test-server";
import type { TestUser } from "../support/users";

function uploadPhotos(user: TestUser, photoCount: number) {
  return Promise.all(
    Array.from({ length: photoCount }, () => createTestDocument(user, "report_photo")),
  );
}

async function createReportWithPhoto() {
  const job = await createTestJob();
  const photoIds = await uploadPhotos(job.driver, 1);
  await postReport(job.driver, job.request.id, { photoIds }).expect(201);
  return { ...job, photoPath: `/documents/${photoIds[0]}` };
}

describe("POST /requests/{id}/reports", () => {
  it.each([
    ["driver", "en_route"],
    ["driver", "completed"],
    ["professional", "en_route"],
    ["professional", "completed"],
  ] as const)("lets the %s report a job that is %s", async (party, status) => {
    const job = await createTestJob({ status });

    const response = await postReport(job[party], job.request.id);

    expect(response).toMatchObject({ status: 201, body: { ...REPORT, outcome: null } });
  });

  it("refuses a request on which nobody was hired", async () => {
    const { driver, request } = await createRequestWithOffer();

    const response = await postReport(driver, request.id);

    expect(response.body.code).toBe("report_not_allowed");
  });

  it("returns 404 to a professional who only made an offer", async () => {
    const { professional, request } = await createRequestWithOffer();

    const response = await postReport(professional, request.id);

    expect(response.status).toBe(404);
  });

  it.each([
    [3, 201],
    [4, 400],
  ])("answers a report with %i photos with %i", async (photoCount, expectedStatus) => {
    const { driver, request } = await createTestJob();

    const response = await postReport(driver, request.id, {
      photoIds: await uploadPhotos(driver, photoCount),
    });

    expect(response.status).toBe(expectedStatus);
  });

  it("rejects a photo of the other party", async () => {
    const { driver, professional, request } = await createTestJob();

    const response = await postReport(driver, request.id, {
      photoIds: await uploadPhotos(professional, 1),
    });

    expect(response.body.fields).toEqual({ photoIds: "invalid" });
  });

  it("hides the photos from the reported party", async () => {
    const { professional, photoPath } = await createReportWithPhoto();

    const response = await professional.get(photoPath);

    expect(response.status).toBe(404);
  });

  it("exempts the photos from the upload purge", async () => {
    const { driver, photoPath } = await createReportWithPhoto();
    await server.advanceClock(UNATTACHED_UPLOAD_LIFETIME_MS);

    await purgeUploadsHandler.handle(server.context, {});

    expect((await driver.get(photoPath)).status).toBe(200);
  });

  it("stores one report when the same input arrives twice", async () => {
    const { driver, request } = await createTestJob();
    const photoIds = await uploadPhotos(driver, 1);
    const sendReport = () => postReport(driver, request.id, { photoIds }).expect(201);

    const [first, second] = await Promise.all([sendReport(), sendReport()]);

    expect(second.body.id).toBe(first.body.id);
  });

  it("refuses a report past the limit for one job", async () => {
    const { driver, request } = await createTestJob();
    for (let index = 0; index < MAX_REPORT_COUNT_PER_JOB; index += 1) {
      await postReport(driver, request.id, { description: `Relato ${index}` }).expect(201);
    }

    const response = await postReport(driver, request.id);

    expect(response.body.code).toBe("report_not_allowed");
  });
});

describe("GET /me/reports", () => {
  it("omits reports about the user", async () => {
    const { professional } = await createReportedJob();

    const response = await professional.get("/me/reports");

    expect(response.body.items).toEqual([]);
  });

  it("filters by request", async () => {
    const { driver, request, report } = await createReportedJob({ status: "completed" });
    await createReportedJob({ driver });

    const response = await driver.get("/me/reports", { requestId: request.id });

    expect(response.body.items).toEqual([report]);
  });
});
