import { and, eq, sql } from "drizzle-orm";
import type { AppContext } from "../context";
import { addMilliseconds, SECOND_MS } from "../core/clock";
import type { Coordinates } from "../core/coordinates";
import { definePreparedQuery } from "../core/database/prepared-query";
import { type ProfessionalProfileRow, professionalProfiles } from "../professionals/tables";
import { isActiveJob, requests } from "../requests/tables";
import { presences } from "../tracking/tables";

const PRESENCE_TIMEOUT_MS = 60 * SECOND_MS;

interface AvailableProfessional {
  profile: ProfessionalProfileRow;
  position: Coordinates | null;
  lastSeenAt: Date | null;
}

/**
 * A condition on `presences` joined with `professional_profiles`. It need not read `users`:
 * suspension and deletion take the professional offline, and neither state can go online.
 */
export const isAvailable = sql`
  ${presences.isOnline} and ${professionalProfiles.status} = 'approved' and not exists (
    select from ${requests}
    where ${requests.professionalId} = ${presences.professionalId} and ${isActiveJob})`;

/** A professional last seen before this time can be neither matched nor hired. */
export function getPresenceCutoff(now: Date): Date {
  return addMilliseconds(now, -PRESENCE_TIMEOUT_MS);
}

export function isRecentlySeen(
  professional: AvailableProfessional,
  now: Date,
): professional is AvailableProfessional & { position: Coordinates; lastSeenAt: Date } {
  const { position, lastSeenAt } = professional;
  return position !== null && lastSeenAt !== null && lastSeenAt >= getPresenceCutoff(now);
}

const selectAvailable = definePreparedQuery("select_available_professionals", (database) =>
  database
    .select({
      profile: professionalProfiles,
      position: presences.position,
      lastSeenAt: presences.lastSeenAt,
    })
    .from(presences)
    .innerJoin(professionalProfiles, eq(professionalProfiles.userId, presences.professionalId))
    .where(
      and(
        sql`${presences.professionalId} = any(${sql.placeholder("professionalIds")})`,
        isAvailable,
      ),
    ),
);

/** Returns those of `professionalIds` who are approved, online and without a job. */
export function listAvailableProfessionals(
  { database }: AppContext,
  professionalIds: string[],
): Promise<AvailableProfessional[]> {
  return selectAvailable(database, { professionalIds });
}
