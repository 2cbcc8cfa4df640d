import { eq } from "drizzle-orm";
import type { AppContext } from "../../context";
import { runInTransaction } from "../../core/database/transaction";
import { ApiError } from "../../core/errors";
import { getProfile } from "../../professionals/profiles";
import type { ProfessionalProfile } from "../../professionals/schemas";
import { professionalProfiles } from "../../professionals/tables";
import { lockExistingUser } from "../../users/locking";
import { notifyDecision } from "../notify-decision";
import { recordReviewAction } from "../review-actions";
import { getApplication } from "./applications";
import type { ApplicationDetail } from "./schemas";

interface Decision {
  status: "approved" | "rejected";
  version: number;
  reason?: string;
}

function assertDecidable(
  { id, status, version }: ProfessionalProfile,
  reviewedVersion: number,
): void {
  if (status !== "pending") {
    throw new ApiError("application_already_decided", `Application ${id} is ${status}`);
  }
  if (version !== reviewedVersion) {
    throw new ApiError(
      "application_changed",
      `Application ${id} has version ${version}, not ${reviewedVersion}`,
    );
  }
}

export function decideApplication(
  context: AppContext,
  reviewerId: string,
  professionalId: string,
  { status, version, reason }: Decision,
): Promise<ApplicationDetail> {
  return runInTransaction(context, async (transaction) => {
    // Serializes this decision with another reviewer's and with an edit by the applicant.
    const { id } = await lockExistingUser(transaction, professionalId);
    assertDecidable(await getProfile(transaction, id), version);

    await transaction.database
      .update(professionalProfiles)
      .set({ status, rejectReason: reason })
      .where(eq(professionalProfiles.userId, id));
    await recordReviewAction(transaction, {
      reviewerId,
      kind: `application_${status}`,
      subject: { type: "user", id },
      reason,
    });
    await notifyDecision(transaction, id, { kind: "review_decision", decision: status });
    return getApplication(transaction, id);
  });
}
