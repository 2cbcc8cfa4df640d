import { isDeepStrictEqual } from "node:util";
import { type ApplicationInput, applicationInputSchema, type ProfessionalProfile } from "./schemas";

type ApplicationField = keyof ApplicationInput;

const APPLICATION_FIELDS = applicationInputSchema.keyof().options;
const FIELDS_EDITABLE_WITHOUT_REVIEW: ApplicationField[] = [
  "services",
  "classes",
  "baseCityIbgeCode",
];

export function listChangedFields(
  profile: ProfessionalProfile,
  input: ApplicationInput,
): ApplicationField[] {
  const savedValues = { ...profile, baseCityIbgeCode: profile.baseCity.ibgeCode };
  return APPLICATION_FIELDS.filter((field) => !isDeepStrictEqual(savedValues[field], input[field]));
}

/** Whether a submission puts a decided application back in the queue. */
export function needsReview(
  status: ProfessionalProfile["status"],
  changedFields: ApplicationField[],
): boolean {
  if (status === "rejected") return true;
  return (
    status === "approved" &&
    changedFields.some((field) => !FIELDS_EDITABLE_WITHOUT_REVIEW.includes(field))
  );
}
