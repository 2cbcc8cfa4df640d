import fc from "fast-check";
import { expect, it } from "vitest";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "../../src/core/clock";
import { listInvariantViolations } from "../support/invariants";
import { createTestProfessional } from "../support/professionals";
import { createRequestWithOffer } from "../support/requests";
import { resetServer, server } from "../support/test-server";
import { createTestReviewer } from "../support/users";
import { type ActionName, ACTIONS, type RequestingDriver } from "./interleaving-actions";

// The seed fixes the actions; PostgreSQL decides the order of those that run in parallel.
const SEED = Number(process.env.INTERLEAVING_SEED ?? 1);
const RUN_COUNT = Number(process.env.INTERLEAVING_RUN_COUNT ?? 60);

const stepArbitrary = fc.record({
  action: fc.oneof(
    fc.constantFrom<ActionName>("hire", "hire", "accept", "advanceJob", "cancelJob"),
    // Object.keys types its result as string[].
    fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
  ),
  driverIndex: fc.constantFrom(0, 1),
  professionalIndex: fc.constantFrom(0, 1),
  target: fc.constantFrom("driver", "professional"),
});
const batchArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 10 });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Starts with two searching drivers, who each hold an accepted offer and an instant quote. */
async function createStepRunner() {
  const professionals = [
    await createTestProfessional(),
    await createTestProfessional({ isInstantQuoteEnabled: true }),
  ] as const;

  async function createDriver(): Promise<RequestingDriver> {
    const { driver, vehicle, request } = await createRequestWithOffer({
      professional: professionals[0],
    });
    return { ...driver, vehicleId: vehicle.id, requestId: request.id };
  }
  const drivers = [await createDriver(), await createDriver()] as const;
  const reviewer = await createTestReviewer();

  return async ({ action, driverIndex, professionalIndex, target }: Step) => {
    const parties = {
      driver: drivers[driverIndex],
      professional: professionals[professionalIndex],
    };
    const response = await ACTIONS[action]({ ...parties, user: parties[target], reviewer });
    return { action, status: response?.status ?? 200 };
  };
}

it(
  "keeps the invariants without a 5xx under parallel actions",
  { timeout: 10 * MINUTE_MS },
  async () => {
    const successfulActions = new Set<string>();

    const property = fc.asyncProperty(
      fc.array(batchArbitrary, { minLength: 1, maxLength: 10 }),
      async (batches) => {
        await resetServer();
        const runStep = await createStepRunner();

        for (const batch of batches) {
          const results = await Promise.all(batch.map(runStep));
          for (const { action, status } of results) if (status < 300) successfulActions.add(action);

          expect(results.filter(({ status }) => status >= 500)).toEqual([]);
          expect(await listInvariantViolations()).toEqual([]);
        }

        server.clock.time = addMilliseconds(server.clock.time, HOUR_MS);
        await server.advanceClock(0);
        expect(await server.listFailedJobs()).toEqual([]);
        expect(
          (await server.pool.query("select id from requests where status = 'searching'")).rows,
        ).toEqual([]);
      },
    );
    // A race does not reproduce reliably enough to be shrunk.
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });

    // An action that was always refused would have tested nothing.
    expect(successfulActions).toEqual(new Set(Object.keys(ACTIONS)));
  },
);
