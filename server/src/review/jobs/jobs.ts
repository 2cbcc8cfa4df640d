import { desc, eq, type SQL } from "drizzle-orm";
import type { AppContext } from "../../context";
import { NotFoundError } from "../../core/errors";
import { drivers, professionals } from "../../requests/parties";
import { requests } from "../../requests/tables";
import type { UserRow } from "../../users/tables";
import type { ReviewedJob } from "./schemas";

const RECENT_JOB_COUNT = 10;

async function listJobs(
  { database }: AppContext,
  condition: SQL,
  ...order: SQL[]
): Promise<ReviewedJob[]> {
  const rows = await database
    .select({
      request: requests,
      driver: { id: drivers.id, role: drivers.role, name: drivers.name },
      professional: { id: professionals.id, role: professionals.role, name: professionals.name },
    })
    .from(requests)
    .innerJoin(drivers, eq(drivers.id, requests.driverId))
    .leftJoin(professionals, eq(professionals.id, requests.professionalId))
    .where(condition)
    .orderBy(...order, desc(requests.id))
    .limit(RECENT_JOB_COUNT);
  return rows.map(({ request, ...parties }) => ({ ...request, ...parties }));
}

export function listRecentJobs(
  context: AppContext,
  user: Pick<UserRow, "id" | "role">,
): Promise<ReviewedJob[]> {
  return user.role === "professional"
    ? listJobs(context, eq(requests.professionalId, user.id), desc(requests.statusChangedAt))
    : listJobs(context, eq(requests.driverId, user.id), desc(requests.createdAt));
}

export async function getReviewedJob(context: AppContext, requestId: string): Promise<ReviewedJob> {
  const [job] = await listJobs(context, eq(requests.id, requestId));
  if (!job) throw new NotFoundError("Request", requestId);
  return job;
}
