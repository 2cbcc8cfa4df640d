import type { ApplicationInput, ProfessionalProfile } from "@/lib/api/generated";

const REVIEWED_FIELDS = [
  "legalName",
  "taxId",
  "truckType",
  "truckPlate",
  "licenceDocumentId",
  "vehicleDocumentId",
  "truckPhotoIds",
] as const;

/** Whether the professional is approved and has a price, which going online requires. */
export function isReadyToWork(profile: ProfessionalProfile | null): boolean {
  return profile?.status === "approved" && profile.prices.length > 0;
}

/** Whether submitting `input` costs the professional their approval. */
export function willReturnToReview(
  profile: ProfessionalProfile | null,
  input: ApplicationInput,
): boolean {
  return (
    profile?.status === "approved" &&
    REVIEWED_FIELDS.some((field) => JSON.stringify(profile[field]) !== JSON.stringify(input[field]))
  );
}
