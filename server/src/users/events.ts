import { z } from "zod";

/** A reviewer changed the user's suspension, application or report; the app refetches. */
export const accountChangedEvent = {
  name: "account:changed",
  payload: z.object({ userId: z.uuid() }),
};
