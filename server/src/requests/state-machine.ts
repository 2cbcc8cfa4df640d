import { z } from "zod";

export const REQUEST_STATUSES = [
  "searching",
  "hired",
  "en_route",
  "arrived",
  "in_service",
  "completed",
  "cancelled",
  "expired",
] as const;

export const requestStatusSchema = z.enum(REQUEST_STATUSES).meta({ id: "RequestStatus" });
export type RequestStatus = z.infer<typeof requestStatusSchema>;

/** The statuses in which a professional is hired and has not finished. */
export const ACTIVE_JOB_STATUSES: RequestStatus[] = ["hired", "en_route", "arrived", "in_service"];
export const ACTIVE_REQUEST_STATUSES: RequestStatus[] = ["searching", ...ACTIVE_JOB_STATUSES];

interface Transition {
  from: RequestStatus[];
  to: RequestStatus;
}

export const TRANSITIONS = {
  hire: { from: ["searching"], to: "hired" },
  depart: { from: ["hired"], to: "en_route" },
  arrive: { from: ["en_route"], to: "arrived" },
  startService: { from: ["arrived"], to: "in_service" },
  complete: { from: ["in_service"], to: "completed" },
  cancelRequest: { from: ["searching", "hired", "en_route"], to: "cancelled" },
  cancelJob: { from: ["hired", "en_route"], to: "searching" },
  close: { from: ACTIVE_REQUEST_STATUSES, to: "cancelled" },
  expire: { from: ["searching"], to: "expired" },
  retry: { from: ["expired"], to: "searching" },
} satisfies Record<string, Transition>;

export type TransitionName = keyof typeof TRANSITIONS;

export function canTransition(status: RequestStatus, name: TransitionName): boolean {
  const { from }: Transition = TRANSITIONS[name];
  return from.includes(status);
}

export function isActiveJobStatus(status: RequestStatus): boolean {
  return ACTIVE_JOB_STATUSES.includes(status);
}
