import { and, asc, count, eq, isNull } from "drizzle-orm";
import type { AppContext } from "../../context";
import { getSingleRow } from "../../core/database/client";
import { buildCursorCondition, buildPage, type PageQuery } from "../../core/http/pagination";
import { cityColumns } from "../../coverage/cities";
import { coverageAreas } from "../../coverage/tables";
import { getProfile } from "../../professionals/profiles";
import { professionalProfiles } from "../../professionals/tables";
import { users } from "../../users/tables";
import { listReviewActions } from "../review-actions";
import { getUserSummary } from "../users/user-summaries";
import { findDuplicates } from "./find-duplicates";
import type { ApplicationDetail, ApplicationPage } from "./schemas";

const isInQueue = and(
  eq(professionalProfiles.status, "pending"),
  isNull(users.suspensionReason),
  isNull(users.deletionRequestedAt),
);

export async function listApplications(
  { database }: AppContext,
  { cursor, limit }: PageQuery,
): Promise<ApplicationPage> {
  const { userId, submittedAt, legalName, truckType, truckPlate, services } = professionalProfiles;
  const rows = await database
    .select({
      id: userId,
      submittedAt,
      legalName,
      truckType,
      truckPlate,
      services,
      baseCity: cityColumns,
    })
    .from(professionalProfiles)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(coverageAreas, eq(coverageAreas.ibgeCode, professionalProfiles.baseCityIbgeCode))
    .where(
      and(
        isInQueue,
        buildCursorCondition(cursor, { time: submittedAt, id: userId, direction: "asc" }),
      ),
    )
    .orderBy(asc(submittedAt), asc(userId))
    .limit(limit + 1);
  const { totalCount } = getSingleRow(
    await database
      .select({ totalCount: count() })
      .from(professionalProfiles)
      .innerJoin(users, eq(users.id, userId))
      .where(isInQueue),
  );
  return {
    ...buildPage(rows, limit, (row) => ({ time: row.submittedAt, id: row.id })),
    totalCount,
  };
}

export async function getApplication(
  context: AppContext,
  professionalId: string,
): Promise<ApplicationDetail> {
  const profile = await getProfile(context, professionalId);
  const user = await getUserSummary(context, profile.id);
  return {
    profile,
    user,
    duplicates: await findDuplicates(context, { ...profile, cpf: user.cpf }),
    actions: await listReviewActions(context, { type: "user", id: user.id }),
  };
}
