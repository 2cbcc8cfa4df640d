import { createTestDocument } from "./documents";
import { createTestReviewer, createTestUser, type TestUser } from "./users";

const APPLICATION_PATH = "/me/professional/application";

const APPLICATION_FIELDS = {
  legalName: "Reboque Mooca Ltda.",
  taxId: "11222333000181",
  truckType: "flatbed",
  truckPlate: "RMO5C21",
  services: ["tow", "jump"],
  classes: ["car", "suv"],
  baseCityIbgeCode: "3550308",
};

/** A professional who has uploaded the documents of `application` and not submitted it. */
export async function createApplicationDraft(userOverrides: object = {}) {
  const user = await createTestUser({
    role: "professional",
    name: "Otávio Pires",
    ...userOverrides,
  });
  const application = {
    ...APPLICATION_FIELDS,
    licenceDocumentId: await createTestDocument(user, "licence"),
    vehicleDocumentId: await createTestDocument(user, "vehicle_doc"),
    truckPhotoIds: [await createTestDocument(user, "truck_photo")],
  };
  const submitApplication = (changes: object = {}) =>
    user.put(APPLICATION_PATH, { ...application, ...changes });
  return { ...user, application, submitApplication };
}

export async function createPendingApplicant(changes: object = {}, userOverrides: object = {}) {
  const applicant = await createApplicationDraft(userOverrides);
  await applicant.submitApplication(changes).expect(200);
  return applicant;
}

export function approveApplication(reviewer: TestUser, applicant: TestUser, version = 1) {
  return reviewer.post(`/review/applications/${applicant.id}/approve`, { version });
}

export function rejectApplication(
  reviewer: TestUser,
  applicant: TestUser,
  reason = "CNH ilegível",
) {
  return reviewer.post(`/review/applications/${applicant.id}/reject`, { version: 1, reason });
}

export async function createApprovedApplicant(changes: object = {}) {
  const applicant = await createPendingApplicant(changes);
  await approveApplication(await createTestReviewer(), applicant).expect(200);
  return applicant;
}

export async function getOwnProfile(professional: TestUser) {
  const response = await professional.get("/me/professional").expect(200);
  return response.body.profile;
}
