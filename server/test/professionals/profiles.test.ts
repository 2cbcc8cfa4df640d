import { describe, expect, it } from "vitest";
import {
  createApplicationDraft,
  createApprovedApplicant,
  createPendingApplicant,
  getOwnProfile,
} from "../support/applications";
import { createTestDriver, createTestReviewer } from "../support/users";

describe("GET /me/professional", () => {
  it("returns a null profile before the first application", async () => {
    const profile = await getOwnProfile(await createApplicationDraft());

    expect(profile).toBeNull();
  });

  it("reports a suspension as the status", async () => {
    const professional = await createApprovedApplicant();
    const reviewer = await createTestReviewer();
    await reviewer.post(`/review/users/${professional.id}/suspend`, {
      reason: "Cobrança indevida",
    });

    const profile = await getOwnProfile(professional);

    expect(profile.status).toBe("suspended");
  });
});

describe("GET /professionals/{id}", () => {
  it("shows a driver the public fields and nothing else", async () => {
    const professional = await createApprovedApplicant();
    await professional.put("/me/professional/settings", { pixKey: "pix@reboque.example" });
    const driver = await createTestDriver();

    const response = await driver.get(`/professionals/${professional.id}`);

    expect(response.body).toEqual({
      id: professional.id,
      legalName: "Reboque Mooca Ltda.",
      truckType: "flatbed",
      truckPhotoIds: professional.application.truckPhotoIds,
      services: ["tow", "jump"],
      classes: ["car", "suv"],
      baseCity: { ibgeCode: "3550308", city: "São Paulo", state: "SP", isActive: true },
      acceptsCard: false,
      acceptsPix: true,
      ratingAverage: null,
      ratingCount: 0,
    });
  });

  it("hides a pending profile from drivers", async () => {
    const applicant = await createPendingApplicant();
    const driver = await createTestDriver();

    const response = await driver.get(`/professionals/${applicant.id}`);

    expect(response.status).toBe(404);
  });

  it("lets a pending applicant preview their own profile", async () => {
    const applicant = await createPendingApplicant();

    const response = await applicant.get(`/professionals/${applicant.id}`);

    expect(response.status).toBe(200);
  });

  it("hides a profile from other professionals", async () => {
    const professional = await createApprovedApplicant();
    const otherProfessional = await createApprovedApplicant();

    const response = await otherProfessional.get(`/professionals/${professional.id}`);

    expect(response.status).toBe(404);
  });
});
