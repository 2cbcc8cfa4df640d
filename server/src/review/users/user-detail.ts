import type { AppContext } from "../../context";
import { findProfileSummary } from "../../professionals/profiles";
import { findActiveRequest } from "../../requests/find-requests";
import { getReviewedJob, listRecentJobs } from "../jobs/jobs";
import { listReviewActions } from "../review-actions";
import type { UserDetail } from "./schemas";
import { getUserSummary } from "./user-summaries";

export async function getUserDetail(context: AppContext, userId: string): Promise<UserDetail> {
  const user = await getUserSummary(context, userId);
  const activeRequest = await findActiveRequest(context, user.id);
  const recentJobs = await listRecentJobs(context, user);
  return {
    user,
    profile: await findProfileSummary(context, user.id),
    activeJob: activeRequest ? await getReviewedJob(context, activeRequest.id) : null,
    pastJobs: recentJobs.filter((job) => job.id !== activeRequest?.id),
    actions: await listReviewActions(context, { type: "user", id: user.id }),
  };
}
