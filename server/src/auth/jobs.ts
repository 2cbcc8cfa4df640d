import { z } from "zod";
import { defineJobHandler } from "../core/jobs/define-job";
import { revokeExpiredSessions } from "./sessions";
import { deleteExpiredCodes } from "./verification-codes";

/** Runs every minute, because it also disconnects the open sockets of expired sessions. */
export const purgeExpiredCredentialsHandler = defineJobHandler({
  job: { name: "purge_expired_credentials", payload: z.object({}) },
  schedule: "* * * * *",
  async handle(context) {
    await revokeExpiredSessions(context);
    await deleteExpiredCodes(context);
  },
});
