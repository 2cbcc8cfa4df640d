import { SECOND_MS } from "@/constants/time";

/** Socket events can be lost; at this interval a missed request keeps most of its 60 s countdown. */
export const JOB_POLL_INTERVAL_MS = 10 * SECOND_MS;
