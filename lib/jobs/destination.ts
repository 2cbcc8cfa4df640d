import type { Job, RequestLocation } from "@/lib/api/generated";

export function isTowingToDropoff(job: Job): boolean {
  return job.status === "in_service" && job.dropoff !== null;
}

export function getDestination(job: Job): RequestLocation | null {
  return isTowingToDropoff(job) ? job.dropoff : job.pickup;
}
