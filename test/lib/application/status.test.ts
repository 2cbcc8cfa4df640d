import type { ApplicationInput } from "@/lib/api/generated";
import { applicationFormSchema, convertProfileToValues } from "@/lib/application/application-form";
import { willReturnToReview } from "@/lib/application/status";
import { createProfessionalProfile } from "@/test/fixtures/profile";

const PROFILE = createProfessionalProfile();
const SAVED_INPUT = applicationFormSchema.parse(convertProfileToValues(PROFILE));

describe("willReturnToReview", () => {
  it.each<Partial<ApplicationInput>>([
    { legalName: "Guincho Novo" },
    { taxId: "52998224725" },
    { truckType: "trailer" },
    { truckPlate: "ABC1234" },
    { licenceDocumentId: "new-id" },
    { vehicleDocumentId: "new-id" },
    { truckPhotoIds: [...PROFILE.truckPhotoIds, "new-id"] },
  ])("is true for the change %j", (change) => {
    expect(willReturnToReview(PROFILE, { ...SAVED_INPUT, ...change })).toBe(true);
  });

  it.each<Partial<ApplicationInput>>([
    {},
    { services: ["fuel"] },
    { classes: ["bus"] },
    { baseCityIbgeCode: "3304557" },
  ])("is false for the change %j", (change) => {
    expect(willReturnToReview(PROFILE, { ...SAVED_INPUT, ...change })).toBe(false);
  });

  it("is false before approval", () => {
    const profile = createProfessionalProfile({ status: "pending" });

    expect(willReturnToReview(profile, { ...SAVED_INPUT, legalName: "Guincho Novo" })).toBe(false);
  });
});
