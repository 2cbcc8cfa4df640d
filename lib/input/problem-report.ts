import { z } from "zod";
import type { ReportCategory, Role } from "@/lib/api/generated";
import { photoIdsSchema } from "@/lib/photos";
import { createRequiredTextSchema } from "./text";

export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_REPORT_PHOTO_COUNT = 3;
const REPORT_CATEGORIES = [
  "overcharge",
  "no_show",
  "damage",
  "unsafe_conduct",
  "other",
] as const satisfies ReportCategory[];

export const reportFormSchema = z.object({
  category: z.enum(REPORT_CATEGORIES, "selection_required"),
  description: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH),
  photoIds: photoIdsSchema,
});

/** Only a driver can be overcharged. */
export function listReportCategories(role: Role | null): ReportCategory[] {
  return REPORT_CATEGORIES.filter((category) => role === "driver" || category !== "overcharge");
}
