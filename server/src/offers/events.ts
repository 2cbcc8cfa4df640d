import { z } from "zod";
import { offerSchema } from "./schemas";

/** To the driver, also for an offer that reopens. */
export const offerNewEvent = { name: "offer:new", payload: offerSchema };

/** To the driver. */
export const offerClosedEvent = {
  name: "offer:closed",
  payload: z.object({ requestId: z.uuid(), offerId: z.uuid() }),
};
