import type { ApplicationValues } from "./application-form";

export const APPLICATION_STEPS = ["business", "truck", "documents", "services", "summary"] as const;

export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

export const FIELDS_BY_STEP: Record<ApplicationStep, (keyof ApplicationValues)[]> = {
  business: ["legalName", "taxId", "baseCity"],
  truck: ["truckPlate", "truckType"],
  documents: ["licence", "vehicleDocument", "truckPhotos"],
  services: ["services", "classes"],
  summary: [],
};

/** Returns the first step that holds one of `fieldNames`. */
export function findStepByFields(fieldNames: string[]): ApplicationStep | undefined {
  return APPLICATION_STEPS.find((step) =>
    FIELDS_BY_STEP[step].some((name) => fieldNames.includes(name)),
  );
}
