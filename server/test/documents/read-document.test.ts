import { describe, expect, it } from "vitest";
import { createApprovedApplicant, createPendingApplicant } from "../support/applications";
import { createTestDocument } from "../support/documents";
import { anonymous } from "../support/http-client";
import { createTestDriver, createTestReviewer, createTestUser } from "../support/users";

describe("GET /documents/{id}", () => {
  it("sends the owner a JPEG that no cache may store", async () => {
    const owner = await createPendingApplicant();

    const response = await owner.get(`/documents/${owner.application.licenceDocumentId}`);

    expect(response.headers).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "private, no-store",
    });
  });

  describe.each(["licenceDocumentId", "vehicleDocumentId"] as const)("for %s", (fieldName) => {
    it.each([
      ["a reviewer", 200, () => createTestReviewer()],
      [
        "a suspended reviewer",
        404,
        () => createTestReviewer({ suspensionReason: "Saiu da equipe" }),
      ],
      ["a driver", 404, () => createTestDriver()],
      ["another professional", 404, () => createTestUser({ role: "professional" })],
      ["an anonymous client", 401, () => anonymous],
    ])("answers %s with %i", async (_description, expectedStatus, createReader) => {
      const { application } = await createApprovedApplicant();
      const reader = await createReader();

      const response = await reader.get(`/documents/${application[fieldName]}`);

      expect(response.status).toBe(expectedStatus);
    });
  });

  it.each([
    ["an approved", 200, createApprovedApplicant],
    ["a pending", 404, createPendingApplicant],
  ])(
    "answers a driver who reads %s truck photo with %i",
    async (_status, expectedStatus, createOwner) => {
      const { application } = await createOwner();
      const driver = await createTestDriver();

      const response = await driver.get(`/documents/${application.truckPhotoIds[0]}`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("hides from drivers a truck photo that was never submitted", async () => {
    const documentId = await createTestDocument(await createApprovedApplicant(), "truck_photo");
    const driver = await createTestDriver();

    const response = await driver.get(`/documents/${documentId}`);

    expect(response.status).toBe(404);
  });
});
