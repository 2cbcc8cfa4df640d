import type { AppContext } from "../../src/context";
import { addMilliseconds, DAY_MS } from "../../src/core/clock";
import { createVehicle } from "../../src/vehicles/vehicles";
import { ensureUser, insertCompany } from "./accounts";
import { APPLICANT_COMPANIES, SIMULATED_COMPANIES, TEST_COMPANY } from "./companies";
import { getCyclicItem } from "./get-cyclic-item";
import { insertJobHistory, type JobHistory } from "./job-history";
import { PAST_DRIVERS, type SampleDriver, TEST_DRIVER, TEST_REVIEWER } from "./people";

const TEST_COMPANY_JOB_COUNT = 110;
const SIMULATED_JOB_COUNTS = [17, 8, 12, 6, 9];
const TEST_DRIVER_JOB_COUNT = 3;
const TEST_DRIVER_JOB_INTERVAL_MS = 19 * DAY_MS;

type SeededDriver = JobHistory["drivers"][number];
type SeededProfessional = Pick<JobHistory, "professionalId" | "company">;

async function seedPastDriver(context: AppContext, driver: SampleDriver): Promise<SeededDriver> {
  const driverId = await ensureUser(context, driver, "driver", (transaction, userId) =>
    createVehicle(transaction, userId, driver.vehicle),
  );
  return { driverId, vehicle: driver.vehicle };
}

async function seedProfessional(
  context: AppContext,
  history: Pick<JobHistory, "company" | "drivers" | "jobCount">,
): Promise<SeededProfessional> {
  const { company } = history;
  const professionalId = await ensureUser(
    context,
    company,
    "professional",
    async (transaction, userId) => {
      await insertCompany(transaction, userId, company, "approved");
      await insertJobHistory(transaction, {
        ...history,
        professionalId: userId,
        endTime: context.clock.now(),
      });
    },
  );
  return { professionalId, company };
}

async function seedTestDriver(
  context: AppContext,
  professionals: SeededProfessional[],
): Promise<void> {
  const { vehicle } = TEST_DRIVER;
  await ensureUser(context, TEST_DRIVER, "driver", async (transaction, driverId) => {
    await createVehicle(transaction, driverId, vehicle);
    for (const [index, professional] of professionals.slice(0, TEST_DRIVER_JOB_COUNT).entries()) {
      await insertJobHistory(transaction, {
        ...professional,
        drivers: [{ driverId, vehicle }],
        jobCount: 1,
        endTime: addMilliseconds(context.clock.now(), -(index + 1) * TEST_DRIVER_JOB_INTERVAL_MS),
      });
    }
  });
}

/** Creates each sample account whose phone number is free, and leaves the others unchanged. */
export async function seedDatabase(context: AppContext): Promise<void> {
  await ensureUser(context, TEST_REVIEWER, "reviewer");
  const drivers = await Promise.all(PAST_DRIVERS.map((driver) => seedPastDriver(context, driver)));
  const professionals = await Promise.all([
    ...SIMULATED_COMPANIES.map((company) =>
      seedProfessional(context, {
        company,
        drivers,
        jobCount: getCyclicItem(SIMULATED_JOB_COUNTS, company.variant),
      }),
    ),
    seedProfessional(context, { company: TEST_COMPANY, drivers, jobCount: TEST_COMPANY_JOB_COUNT }),
  ]);
  await seedTestDriver(context, professionals);
  for (const company of APPLICANT_COMPANIES) {
    await ensureUser(context, company, "professional", (transaction, userId) =>
      insertCompany(transaction, userId, company, "pending"),
    );
  }
}
