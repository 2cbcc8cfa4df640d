import { z } from "zod";
import type { ReportDetail, ReportOutcome, ResolutionInput } from "@/lib/api/generated";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/lib/input/text";
import { isJobActive } from "@/lib/requests/request-state";
import { getSuspensionAction } from "./suspension";

export const MAX_REASON_LENGTH = 500;
const OUTCOMES = [
  "resolved",
  "dismissed",
  "job_closed",
  "user_suspended",
] as const satisfies ReportOutcome[];

export const reasonFormSchema = z.object({ reason: createRequiredTextSchema(MAX_REASON_LENGTH) });

export const resolutionFormSchema = z
  .object({
    outcome: z.enum(OUTCOMES),
    note: createRequiredTextSchema(MAX_REASON_LENGTH),
    suspensionReason: createOptionalTextSchema(MAX_REASON_LENGTH),
  })
  .refine(
    ({ outcome, suspensionReason }) => outcome !== "user_suspended" || suspensionReason !== "",
    {
      path: ["suspensionReason"],
      message: "required",
    },
  )
  .transform(({ outcome, note, suspensionReason }): ResolutionInput =>
    outcome === "user_suspended" ? { outcome, note, suspensionReason } : { outcome, note },
  );

export type ResolutionFormValues = z.input<typeof resolutionFormSchema>;

export const DEFAULT_RESOLUTION_VALUES: ResolutionFormValues = {
  outcome: "resolved",
  note: "",
  suspensionReason: "",
};

export function listAvailableOutcomes({
  job,
  reporter,
  reportedUser,
}: ReportDetail): ReportOutcome[] {
  // After a professional cancels, the request may be another professional's job.
  const isSameJob = [reporter, reportedUser].some(({ user }) => user.id === job.professional?.id);
  const isAvailable: Record<ReportOutcome, boolean> = {
    resolved: true,
    dismissed: true,
    job_closed: isSameJob && isJobActive(job.status),
    user_suspended: getSuspensionAction(reportedUser.user) === "suspend",
  };
  return OUTCOMES.filter((outcome) => isAvailable[outcome]);
}
