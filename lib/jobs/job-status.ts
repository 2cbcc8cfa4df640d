import type { ClientEvents, Job, JobStage, RequestStatus } from "@/lib/api/generated";
import { isJobActive } from "@/lib/requests/request-state";

export type StatusChange = ClientEvents["job:status"];

const NEXT_STAGES: Partial<Record<RequestStatus, JobStage>> = {
  hired: "en_route",
  en_route: "arrived",
  arrived: "in_service",
  in_service: "completed",
};

export function getNextStage(job: Job): JobStage | undefined {
  return NEXT_STAGES[job.status];
}

export function isInProgress(job: Job | null | undefined): boolean {
  return job ? isJobActive(job.status) : false;
}

/** Returns `job` as it will be once the server has applied `change`. An ended job stays as it is. */
export function applyStatusChange(job: Job, change: StatusChange): Job {
  const { requestId, status, paymentMethod } = change;
  if (job.id !== requestId || !isInProgress(job)) return job;
  if (!paymentMethod) return { ...job, status, closableAt: null };
  return {
    ...job,
    status,
    payment: { method: paymentMethod, amountCents: job.priceCents },
    driver: { ...job.driver, phone: null },
  };
}
