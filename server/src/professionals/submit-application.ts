import { and, eq, notInArray } from "drizzle-orm";
import type { AppContext } from "../context";
import { runInTransaction, type TransactionContext } from "../core/database/transaction";
import { ApiError, ValidationError } from "../core/errors";
import { coverageAreas } from "../coverage/tables";
import { findActiveRequest } from "../requests/find-requests";
import { enqueueReviewMail } from "../review/review-mail";
import { takeOffline } from "../tracking/presence";
import { lockUnsuspendedUser } from "../users/locking";
import { listChangedFields, needsReview } from "./application-changes";
import { saveApplicationDocuments } from "./application-documents";
import { findProfile, getProfile } from "./profiles";
import type { ApplicationInput, ProfessionalProfile } from "./schemas";
import { priceRules, professionalProfiles } from "./tables";

async function assertCityExists({ database }: AppContext, ibgeCode: string): Promise<void> {
  const cityCount = await database.$count(coverageAreas, eq(coverageAreas.ibgeCode, ibgeCode));
  if (cityCount === 0) throw new ValidationError({ baseCityIbgeCode: "invalid" });
}

async function createProfile(
  transaction: TransactionContext,
  userId: string,
  input: ApplicationInput,
): Promise<void> {
  await transaction.database
    .insert(professionalProfiles)
    .values({ ...input, userId, status: "pending", submittedAt: transaction.clock.now() });
  await enqueueReviewMail(transaction, "application");
}

async function returnToReview(
  transaction: TransactionContext,
  professionalId: string,
): Promise<void> {
  // The driver identifies the truck by the reviewed name and plate until the job ends.
  const job = await findActiveRequest(transaction, professionalId);
  if (job) throw new ApiError("active_job_exists", `Job ${job.id} is still active`);

  await transaction.database
    .update(professionalProfiles)
    .set({ status: "pending", rejectReason: null, submittedAt: transaction.clock.now() })
    .where(eq(professionalProfiles.userId, professionalId));
  await takeOffline(transaction, professionalId);
  await enqueueReviewMail(transaction, "application");
}

async function updateProfile(
  transaction: TransactionContext,
  profile: ProfessionalProfile,
  input: ApplicationInput,
): Promise<void> {
  const changedFields = listChangedFields(profile, input);
  const isReviewNeeded = needsReview(profile.status, changedFields);
  if (changedFields.length === 0 && !isReviewNeeded) return;

  await transaction.database
    .update(professionalProfiles)
    .set({ ...input, version: profile.version + 1 })
    .where(eq(professionalProfiles.userId, profile.id));
  await transaction.database
    .delete(priceRules)
    .where(
      and(
        eq(priceRules.professionalId, profile.id),
        notInArray(priceRules.service, input.services),
      ),
    );
  if (isReviewNeeded) await returnToReview(transaction, profile.id);
}

export function submitApplication(
  context: AppContext,
  userId: string,
  input: ApplicationInput,
): Promise<ProfessionalProfile> {
  return runInTransaction(context, async (transaction) => {
    await lockUnsuspendedUser(transaction, userId);
    await assertCityExists(transaction, input.baseCityIbgeCode);
    const previousProfile = await findProfile(transaction, userId);

    await saveApplicationDocuments(transaction, userId, input);
    if (previousProfile) await updateProfile(transaction, previousProfile, input);
    else await createProfile(transaction, userId, input);
    return getProfile(transaction, userId);
  });
}
