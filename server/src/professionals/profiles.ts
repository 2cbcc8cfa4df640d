import { and, asc, eq, isNull } from "drizzle-orm";
import type { AppContext } from "../context";
import type { Actor } from "../core/access";
import { NotFoundError } from "../core/errors";
import { cityColumns } from "../coverage/cities";
import { coverageAreas } from "../coverage/tables";
import { users } from "../users/tables";
import { type ApplicationDocumentIds, getApplicationDocumentIds } from "./application-documents";
import type { ProfessionalProfile } from "./schemas";
import { priceRules, professionalProfiles } from "./tables";

type ProfileSummary = Omit<ProfessionalProfile, keyof ApplicationDocumentIds | "prices">;

/** The profile without its documents and prices. Null before an application and after deletion. */
export async function findProfileSummary(
  { database }: AppContext,
  professionalId: string,
): Promise<ProfileSummary | null> {
  const [row] = await database
    .select({
      profile: professionalProfiles,
      baseCity: cityColumns,
      suspensionReason: users.suspensionReason,
    })
    .from(professionalProfiles)
    .innerJoin(users, eq(users.id, professionalProfiles.userId))
    .innerJoin(coverageAreas, eq(coverageAreas.ibgeCode, professionalProfiles.baseCityIbgeCode))
    .where(and(eq(professionalProfiles.userId, professionalId), isNull(users.deletionRequestedAt)));
  if (!row) return null;

  const { profile, baseCity, suspensionReason } = row;
  return {
    ...profile,
    id: profile.userId,
    baseCity,
    status: suspensionReason === null ? profile.status : "suspended",
    acceptsPix: profile.pixKey !== null,
  };
}

export async function findProfile(
  context: AppContext,
  professionalId: string,
): Promise<ProfessionalProfile | null> {
  // The summary is read first: an edit between the queries leaves `version` stale, never ahead.
  const summary = await findProfileSummary(context, professionalId);
  if (!summary) return null;

  const documentIds = await getApplicationDocumentIds(context, professionalId);
  const prices = await context.database
    .select()
    .from(priceRules)
    .where(eq(priceRules.professionalId, professionalId))
    .orderBy(asc(priceRules.service));
  return { ...summary, ...documentIds, prices };
}

export async function getProfile(
  context: AppContext,
  professionalId: string,
): Promise<ProfessionalProfile> {
  const profile = await findProfile(context, professionalId);
  if (!profile) throw new NotFoundError("Professional", professionalId);
  return profile;
}

/** A driver sees approved professionals only. A professional previews their own profile at any time. */
export async function getVisibleProfile(
  context: AppContext,
  actor: Actor,
  professionalId: string,
): Promise<ProfessionalProfile> {
  const profile = await getProfile(context, professionalId);
  const isVisible =
    actor.role === "driver" ? profile.status === "approved" : actor.userId === profile.id;
  if (!isVisible) throw new NotFoundError("Professional", professionalId);
  return profile;
}
