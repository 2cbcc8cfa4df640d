import { z } from "zod";
import { incomingRequestSchema } from "./schemas";

const requestReferenceSchema = z.object({ requestId: z.uuid() });

/** To a matched professional. */
export const requestIncomingEvent = { name: "request:incoming", payload: incomingRequestSchema };

/** To the matched professionals who were not hired, when the search ends for any reason. */
export const requestTakenEvent = { name: "request:taken", payload: requestReferenceSchema };

/** To the driver, when professionals are notified and when one declines. */
export const searchProgressEvent = { name: "search:progress", payload: requestReferenceSchema };
