import { describe, expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { runInTransaction } from "../../../src/core/database/transaction";
import { enqueueJob } from "../../../src/core/jobs/define-job";
import {
  JOB_LOCK_TIMEOUT_SECONDS,
  unlockAbandonedJobs,
} from "../../../src/core/jobs/unlock-abandoned-jobs";
import { startWorker } from "../../../src/core/jobs/worker";
import { server } from "../../support/test-server";

const job = { name: "test_job", payload: z.object({ value: z.number() }) };

async function listJobLocks() {
  const { rows } = await server.pool.query("select locked_by from graphile_worker.jobs");
  return rows.map((row) => row.locked_by);
}

describe("job queue", () => {
  it("runs a due job with its payload", async () => {
    const handle = vi.fn();
    const worker = await startWorker(server.context, server.pool, [{ job, handle }]);
    onTestFinished(() => worker.stop());

    await enqueueJob(server.context, job, { value: 7 }, new Date(0));

    await expect.poll(() => handle).toHaveBeenCalledWith(expect.anything(), { value: 7 });
  });

  it("discards the job of a transaction that rolled back", async () => {
    const result = runInTransaction(server.context, async (transaction) => {
      await enqueueJob(transaction, job, { value: 7 });
      throw new Error("Rollback");
    });
    await expect(result).rejects.toThrow();

    expect(await listJobLocks()).toEqual([]);
  });

  it.each([
    [0, "other-instance"],
    [JOB_LOCK_TIMEOUT_SECONDS, null],
  ])(
    "leaves a job that was locked %i s ago with owner %s",
    async (lockAgeSeconds, expectedOwner) => {
      await enqueueJob(server.context, job, { value: 7 });
      await server.pool.query(
        "update graphile_worker._private_jobs set locked_by = 'other-instance', locked_at = now() - make_interval(secs => $1)",
        [lockAgeSeconds],
      );

      await unlockAbandonedJobs(server.context.database);

      expect(await listJobLocks()).toEqual([expectedOwner]);
    },
  );
});
