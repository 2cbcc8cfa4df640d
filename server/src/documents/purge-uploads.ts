import { lte, not, sql } from "drizzle-orm";
import { z } from "zod";
import { addMilliseconds, DAY_MS } from "../core/clock";
import { defineJobHandler } from "../core/jobs/define-job";
import { deleteDocuments } from "./documents";
import { documents } from "./tables";

/** How long a draft on the phone can refer to an upload. */
export const UNATTACHED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

export const purgeUploadsHandler = defineJobHandler({
  job: { name: "purge_uploads", payload: z.object({}) },
  schedule: "20 * * * *",
  handle: (context) => {
    const cutoffTime = addMilliseconds(context.clock.now(), -UNATTACHED_UPLOAD_LIFETIME_MS);
    return deleteDocuments(
      context,
      sql`${not(documents.isAttached)} and ${lte(documents.createdAt, cutoffTime)}`,
    );
  },
});
