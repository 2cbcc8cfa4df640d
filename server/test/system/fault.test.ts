// Runs in real time, for more than the 3 minutes that a search takes to expire.
import { beforeAll, describe, expect, it, vi } from "vitest";
import { MINUTE_MS } from "../../src/core/clock";
import { dropConnections } from "../support/database-faults";
import { listInvariantViolations } from "../support/invariants";
import { moveNorth, SAO_PAULO } from "../support/locations";
import { startSmppServer } from "../support/smpp-server";
import { databaseUrl, server } from "../support/test-server";
import { type Cluster, startCluster } from "./cluster";
import { compareWithDatabase } from "./compare-with-database";
import { createProductionEnvironment } from "./server-process";
import { Workload } from "./workload";

const JOB_COUNT = 500;
const JOBS_BETWEEN_FAULTS = 70;
const ERROR_LOG_LEVEL = 50;
// The areas are farther apart than the search radius. Within one, drivers compete for professionals.
const AREAS = Array.from({ length: 8 }, (_, index) => moveNorth(SAO_PAULO, index * 50));
const HIRING_DRIVERS_PER_AREA = 3;
const PROFESSIONALS_PER_AREA = 6;

function runInEachArea(count: number, run: (area: typeof SAO_PAULO) => Promise<void>) {
  return Promise.all(AREAS.flatMap((area) => Array.from({ length: count }, () => run(area))));
}

async function injectFaults(cluster: Cluster, workload: Workload) {
  const faults = [
    () => cluster.killAndReplaceInstance(),
    () => dropConnections(databaseUrl),
    () => Promise.all([cluster.killAndReplaceInstance(), dropConnections(databaseUrl)]),
  ];
  for (const [index, injectFault] of [...faults, ...faults].entries()) {
    await vi.waitUntil(
      () => workload.ratedRequestIds.length >= (index + 1) * JOBS_BETWEEN_FAULTS,
      10 * MINUTE_MS,
    );
    await injectFault();
  }
}

async function runScenario(cluster: Cluster) {
  const workload = new Workload(cluster.url);
  const stopController = new AbortController();
  const shouldRepeat = () => workload.ratedRequestIds.length < JOB_COUNT;

  await Promise.all([
    runInEachArea(PROFESSIONALS_PER_AREA, (area) =>
      workload.runProfessional(area, stopController.signal),
    ),
    Promise.all([
      runInEachArea(HIRING_DRIVERS_PER_AREA, (area) =>
        workload.runDriver(area, { isHiring: true, shouldRepeat }),
      ),
      runInEachArea(1, (area) =>
        workload.runDriver(area, { isHiring: false, shouldRepeat: () => false }),
      ),
      injectFaults(cluster, workload),
    ]).finally(() => stopController.abort()),
  ]);

  return {
    ...(await compareWithDatabase(workload)),
    invariantViolations: await listInvariantViolations(),
    exitCodes: await cluster.stop(),
    errorLogEntries: cluster.listLogEntries().filter((entry) => entry.level >= ERROR_LOG_LEVEL),
  };
}

describe(`${JOB_COUNT} jobs on two instances, with SIGKILL and dropped database connections`, () => {
  let result: Awaited<ReturnType<typeof runScenario>>;

  beforeAll(async () => {
    // The in-process server only creates the users, whose sessions must be valid in real time.
    server.clock.time = new Date();
    const smsProvider = await startSmppServer();
    const cluster = await startCluster(createProductionEnvironment(databaseUrl, smsProvider.url));
    try {
      result = await runScenario(cluster);
      console.log(result);
    } finally {
      await Promise.all([cluster.stop(), smsProvider.stop()]);
    }
  });

  it("completes the jobs", () => {
    expect(result.completedJobCount).toBeGreaterThanOrEqual(JOB_COUNT);
  });

  it("loses no acknowledged write", () => {
    expect(result.lostWriteCount).toBe(0);
  });

  it("creates no request twice", () => {
    expect(result.duplicateRequestCount).toBe(0);
  });

  it("never gives a professional two jobs at once", () => {
    expect(result.overlappingJobCount).toBe(0);
  });

  it("ends every search within 15 s of its deadline", () => {
    expect(result.maxExpiryDelaySeconds).toBeLessThanOrEqual(15);
  });

  it("shows each client each transition within 15 s", () => {
    expect(result.maxClientDelaySeconds).toBeLessThanOrEqual(15);
  });

  it("keeps the invariants", () => {
    expect(result.invariantViolations).toEqual([]);
  });

  it("logs no unexpected error", () => {
    expect(result.errorLogEntries).toEqual([]);
  });

  it("does not crash an instance", () => {
    expect(result.exitCodes.filter((exitCode) => exitCode !== "SIGKILL")).toEqual([0, 0]);
  });
});
