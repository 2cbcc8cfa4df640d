import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createApplicationDraft,
  createApprovedApplicant,
  createPendingApplicant,
  getOwnProfile,
  rejectApplication,
} from "../support/applications";
import { createTestDocument } from "../support/documents";
import { SAO_PAULO } from "../support/locations";
import { createTestRequest, sendOffer } from "../support/requests";
import { createTestReviewer } from "../support/users";

async function createOnlineProfessional() {
  const professional = await createApprovedApplicant();
  const prices = [{ service: "tow", baseFeeCents: 15_000, perKmCents: 0, heavySurchargeCents: 0 }];
  await professional.put("/me/professional/prices", { prices }).expect(200);
  await professional.put("/me/presence", { isOnline: true, position: SAO_PAULO }).expect(200);
  return professional;
}

describe("a first application", () => {
  it("creates a pending profile from the values as typed", async () => {
    const applicant = await createApplicationDraft();

    const response = await applicant.submitApplication({
      taxId: "12.abc.345/01de-35",
      truckPlate: "abc-1234",
    });

    expect(response.body).toMatchObject({
      status: "pending",
      taxId: "12ABC34501DE35",
      truckPlate: "ABC1234",
    });
  });

  it("removes the CPF from a sole trader's registered name", async () => {
    const applicant = await createApplicationDraft();

    const response = await applicant.submitApplication({ legalName: "OTAVIO PIRES 52998224725" });

    expect(response.body.legalName).toBe("OTAVIO PIRES");
  });

  it("keeps the order of the truck photos", async () => {
    const applicant = await createApplicationDraft();
    const truckPhotoIds = [
      await createTestDocument(applicant, "truck_photo"),
      ...applicant.application.truckPhotoIds,
    ];

    const response = await applicant.submitApplication({ truckPhotoIds });

    expect(response.body.truckPhotoIds).toEqual(truckPhotoIds);
  });

  it.each([
    [{ taxId: "529.982.247-26" }, { taxId: "invalid_cpf" }],
    [{ taxId: "11.222.xyz333/0001-81" }, { taxId: "invalid_cnpj" }],
    [{ taxId: "00.000.000/0000-00" }, { taxId: "invalid_cnpj" }],
    [{ truckPlate: "AB12345" }, { truckPlate: "invalid_plate" }],
    [{ services: [] }, { services: "too_short" }],
    [{ truckPhotoIds: [] }, { truckPhotoIds: "too_short" }],
    [{ baseCityIbgeCode: "0000000" }, { baseCityIbgeCode: "invalid" }],
  ])("rejects %j with field errors %j", async (changes, expectedFields) => {
    const applicant = await createApplicationDraft();

    const response = await applicant.submitApplication(changes);

    expect(response.body.fields).toEqual(expectedFields);
  });

  it.each([
    ["that does not exist", async () => randomUUID()],
    ["of another user", async () => (await createApplicationDraft()).application.licenceDocumentId],
  ])("rejects an upload %s", async (_description, createDocumentId) => {
    const applicant = await createApplicationDraft();

    const response = await applicant.submitApplication({
      licenceDocumentId: await createDocumentId(),
    });

    expect(response.body.fields).toEqual({ licenceDocumentId: "invalid" });
  });

  it("rejects a licence in place of a truck photo, which drivers would see", async () => {
    const applicant = await createApplicationDraft();

    const response = await applicant.submitApplication({
      truckPhotoIds: [await createTestDocument(applicant, "licence")],
    });

    expect(response.body.fields).toEqual({ truckPhotoIds: "invalid" });
  });

  it("changes nothing when it is repeated", async () => {
    const applicant = await createPendingApplicant();
    const profile = await getOwnProfile(applicant);

    const response = await applicant.submitApplication();

    expect(response.body).toEqual(profile);
  });
});

describe("a rejected application", () => {
  it("returns to review without its reason when resubmitted", async () => {
    const applicant = await createPendingApplicant();
    await rejectApplication(await createTestReviewer(), applicant).expect(200);

    const response = await applicant.submitApplication();

    expect(response.body).toMatchObject({ status: "pending", rejectReason: null });
  });
});

describe("an approved application", () => {
  it.each([
    [{ legalName: "Reboque Brás" }, "pending"],
    [{ taxId: "52998224725" }, "pending"],
    [{ truckType: "trailer" }, "pending"],
    [{ truckPlate: "GUI2C40" }, "pending"],
    [{ truckPlate: "rmo-5c21" }, "approved"],
    [{ services: ["fuel"] }, "approved"],
    [{ classes: ["van"] }, "approved"],
    [{ baseCityIbgeCode: "3304557" }, "approved"],
  ])("edited with %j is %s", async (changes, expectedStatus) => {
    const professional = await createApprovedApplicant();

    const response = await professional.submitApplication(changes);

    expect(response.body.status).toBe(expectedStatus);
  });

  it.each([
    ["licence", (id: string) => ({ licenceDocumentId: id })],
    ["vehicle_doc", (id: string) => ({ vehicleDocumentId: id })],
    ["truck_photo", (id: string) => ({ truckPhotoIds: [id] })],
  ])("returns to review with a new %s", async (kind, buildChanges) => {
    const professional = await createApprovedApplicant();
    const documentId = await createTestDocument(professional, kind);

    const response = await professional.submitApplication(buildChanges(documentId));

    expect(response.body.status).toBe("pending");
  });

  it("takes the professional offline when it returns to review", async () => {
    const professional = await createOnlineProfessional();

    await professional.submitApplication({ truckPlate: "GUI2C40" });

    expect((await professional.get("/me/presence")).body.isOnline).toBe(false);
  });

  it("cannot return to review during a job", async () => {
    const professional = await createOnlineProfessional();
    const { driver, request } = await createTestRequest();
    const offer = await sendOffer(professional, request.id);
    await driver.post(`/requests/${request.id}/hire`, { offerId: offer.id }).expect(200);

    const response = await professional.submitApplication({ truckPlate: "GUI2C40" });

    expect(response.body.code).toBe("active_job_exists");
  });
});
