import { z } from "zod";
import { trackingSchema } from "./schemas";

/** To the driver, for each ping of the hired professional. */
export const professionalLocationEvent = {
  name: "pro:location",
  payload: z.object({ requestId: z.uuid(), ...trackingSchema.shape }),
};
