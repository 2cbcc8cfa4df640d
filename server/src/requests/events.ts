import { z } from "zod";
import { roleSchema } from "../users/schemas";
import { requestStatusSchema } from "./state-machine";

/** To the driver and the hired professional, who learns of the hire from it. */
export const requestStatusEvent = {
  name: "request:status",
  payload: z.object({ requestId: z.uuid(), status: requestStatusSchema, version: z.int() }),
};

/** To the hired professional. */
export const jobCancelledEvent = {
  name: "job:cancelled",
  payload: z.object({ requestId: z.uuid(), cancelledBy: roleSchema }),
};
