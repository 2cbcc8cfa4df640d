import type { ClientEvents, Job, JobStage } from "@/lib/api/generated";
import { isJobActive } from "@/lib/requests/request-state";

export type StatusChange = ClientEvents["job:status"];

const JOB_STAGES: JobStage[] = ["en_route", "arrived", "in_service", "completed"];

function listRemainingStages({ status }: Job): JobStage[] {
  if (!isJobActive(status)) return [];
  return JOB_STAGES.slice(JOB_STAGES.findIndex((stage) => stage === status) + 1);
}

export function getNextStage(job: Job): JobStage | undefined {
  return listRemainingStages(job)[0];
}

export function isInProgress(job: Job | null | undefined): boolean {
  return job ? isJobActive(job.status) : false;
}

/** Returns `job` as it will be once the server has applied `change`. It never moves a job back. */
export function applyStatusChange(job: Job, change: StatusChange): Job {
  const { requestId, status, paymentMethod } = change;
  if (job.id !== requestId || !listRemainingStages(job).includes(status)) return job;
  if (!paymentMethod) return { ...job, status, closableAt: null };
  return {
    ...job,
    status,
    payment: { method: paymentMethod, amountCents: job.priceCents },
    driver: { ...job.driver, phone: null },
  };
}
