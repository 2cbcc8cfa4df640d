import { and, count, desc, eq, inArray, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { getSingleRow } from "../core/database/client";
import { runInTransaction } from "../core/database/transaction";
import { NotFoundError } from "../core/errors";
import type { Page } from "../core/http/pagination";
import { getStateName } from "../geodata/states";
import { recordReviewAction, type ReviewAction } from "../review/review-actions";
import { reviewActions } from "../review/tables";
import { users } from "../users/tables";
import { cityColumns, listCities } from "./cities";
import type { City, CoverageCity, CoverageCityQuery, CoverageState } from "./schemas";
import { coverageAreas } from "./tables";

interface CoverageChange {
  reviewerId: string;
  isActive: boolean;
}

/** Returns the latest action on each of `subjectIds` (IBGE codes and state codes), newest first. */
async function listLatestActions(
  { database }: AppContext,
  subjectIds: string[],
): Promise<(ReviewAction & { subjectId: string })[]> {
  const { id, kind, reason, createdAt, subjectId, subjectType, reviewerId } = reviewActions;
  const actions = await database
    .selectDistinctOn([subjectId], {
      id,
      kind,
      reason,
      createdAt,
      subjectId,
      reviewerName: users.name,
    })
    .from(reviewActions)
    .innerJoin(users, eq(users.id, reviewerId))
    .where(and(inArray(subjectType, ["city", "state"]), inArray(subjectId, subjectIds)))
    .orderBy(subjectId, desc(id));
  return actions.sort((first, second) => second.id - first.id);
}

/** A toggle of the whole state is an action on each of its cities too. */
async function addLatestActions(context: AppContext, cities: City[]): Promise<CoverageCity[]> {
  const subjectIds = cities.flatMap((city) => [city.ibgeCode, city.state]);
  const actions = await listLatestActions(context, subjectIds);
  return cities.map((city) => ({
    ...city,
    latestAction:
      actions.find(({ subjectId }) => subjectId === city.ibgeCode || subjectId === city.state) ??
      null,
  }));
}

function updateCoverage(
  context: AppContext,
  subject: { type: "city" | "state"; id: string },
  { reviewerId, isActive }: CoverageChange,
): Promise<City[]> {
  return runInTransaction(context, async (transaction) => {
    const cities = await transaction.database
      .update(coverageAreas)
      .set({ isActive })
      .where(eq(subject.type === "city" ? coverageAreas.ibgeCode : coverageAreas.state, subject.id))
      .returning(cityColumns);
    if (cities.length === 0) throw new NotFoundError("Coverage area", subject.id);

    const kind = isActive ? "coverage_enabled" : "coverage_disabled";
    await recordReviewAction(transaction, { reviewerId, kind, subject });
    return cities;
  });
}

export async function listCoverageCities(
  context: AppContext,
  query: CoverageCityQuery,
): Promise<Page<CoverageCity>> {
  const { items, nextCursor } = await listCities(context, query);
  return { items: await addLatestActions(context, items), nextCursor };
}

export async function listCoverageStates(context: AppContext): Promise<CoverageState[]> {
  const states = await context.database
    .select({
      state: coverageAreas.state,
      cityCount: count(),
      activeCityCount: sql`count(*) filter (where ${coverageAreas.isActive})`.mapWith(Number),
    })
    .from(coverageAreas)
    .groupBy(coverageAreas.state);
  const actions = await listLatestActions(
    context,
    states.map(({ state }) => state),
  );
  return states
    .map((row) => ({
      ...row,
      name: getStateName(row.state),
      latestAction: actions.find(({ subjectId }) => subjectId === row.state) ?? null,
    }))
    .sort((first, second) => first.name.localeCompare(second.name, "pt-BR"));
}

export async function setCityCoverage(
  context: AppContext,
  ibgeCode: string,
  change: CoverageChange,
): Promise<CoverageCity> {
  const cities = await updateCoverage(context, { type: "city", id: ibgeCode }, change);
  return getSingleRow(await addLatestActions(context, cities));
}

export async function setStateCoverage(
  context: AppContext,
  stateCode: string,
  change: CoverageChange,
): Promise<CoverageState> {
  await updateCoverage(context, { type: "state", id: stateCode }, change);
  const states = await listCoverageStates(context);
  return getSingleRow(states.filter(({ state }) => state === stateCode));
}
