import { describe, expect, it, vi } from "vitest";
import { DAY_MS } from "../../src/core/clock";
import { ERASURE_DELAY_MS } from "../../src/privacy/delete-account";
import { eraseUserHandler } from "../../src/privacy/erasure-job";
import { listStoredFiles } from "../support/documents";
import {
  createFullHistories,
  ENCODED_TRUCK_POSITION,
  PERSONAL_VALUES,
} from "../support/full-histories";
import { createReportedJob, REPORT, RESOLUTION, resolveReport } from "../support/reports";
import { createTestJob } from "../support/requests";
import { findStoredValues } from "../support/stored-values";
import { server } from "../support/test-server";
import { createTestDriver, type TestUser } from "../support/users";

const STORED_VALUES = {
  driver: PERSONAL_VALUES.driver,
  professional: [...PERSONAL_VALUES.professional, ...ENCODED_TRUCK_POSITION],
};
const ALL_VALUES = Object.values(STORED_VALUES).flat();

async function eraseAccounts(...users: TestUser[]) {
  for (const user of users) await user.delete("/me").expect(204);
  await server.advanceClock(ERASURE_DELAY_MS);
}

describe("the erasure of an account", () => {
  it("starts from histories in which the scan finds every personal value", async () => {
    await createFullHistories();

    const matches = await findStoredValues(ALL_VALUES);

    expect(matches.map((match) => match.value)).toEqual(ALL_VALUES);
  });

  it("leaves no personal value of a driver and a professional in any table or file", async () => {
    const { driver, professional } = await createFullHistories();

    await eraseAccounts(driver, professional);

    expect(await findStoredValues(ALL_VALUES)).toEqual([]);
    expect(await listStoredFiles()).toEqual([]);
  });

  it.each(["driver", "professional"] as const)(
    "leaves no value of the %s in the other party's records",
    async (party) => {
      const histories = await createFullHistories();

      await eraseAccounts(histories[party]);

      expect(await findStoredValues(STORED_VALUES[party])).toEqual([]);
    },
  );

  it.each([
    ["driver", "professional"],
    ["professional", "driver"],
  ] as const)("of the %s keeps every value of the %s", async (erasedParty, otherParty) => {
    const histories = await createFullHistories();

    await eraseAccounts(histories[erasedParty]);

    const matches = await findStoredValues(PERSONAL_VALUES[otherParty]);
    expect(matches.map((match) => match.value)).toEqual(PERSONAL_VALUES[otherParty]);
  });

  it("removes the text of a report about the user", async () => {
    const { professional, reviewer, report } = await createReportedJob({ status: "completed" });
    await resolveReport(reviewer, report.id).expect(200);

    await eraseAccounts(professional);

    expect(await findStoredValues([REPORT.description, RESOLUTION.note])).toEqual([]);
  });

  it("finishes on a retry after the document store failed", async () => {
    const { professional } = await createFullHistories();
    const runErasure = () => eraseUserHandler.handle(server.context, { userId: professional.id });
    vi.spyOn(server.documentStore, "remove").mockRejectedValueOnce(new Error("Store unavailable"));
    await runErasure().catch(() => undefined);

    await runErasure();

    expect(await listStoredFiles()).toEqual([]);
  });

  it("keeps the stars of a rating without its author or comment", async () => {
    const { driver, professional, request } = await createTestJob({ status: "completed" });
    await driver.put(`/requests/${request.id}/rating`, { stars: 4, comment: "Rápido" });
    const otherDriver = await createTestDriver();

    await eraseAccounts(driver);

    const response = await otherDriver.get(`/professionals/${professional.id}/ratings`);
    expect(response.body.items).toMatchObject([{ stars: 4, comment: null, authorFirstName: null }]);
  });

  it.each([
    ["driver", "professional", "/jobs"],
    ["professional", "driver", "/requests"],
  ] as const)(
    "of the %s keeps date, service and amount for the %s",
    async (erasedParty, otherParty, path) => {
      const job = await createTestJob({ status: "completed" });

      await eraseAccounts(job[erasedParty]);

      const response = await job[otherParty].get(`${path}/${job.request.id}`);
      expect(response.body).toMatchObject({
        createdAt: job.request.createdAt,
        service: "tow",
        priceCents: 23_000,
      });
    },
  );

  it("keeps a report readable by reviewers", async () => {
    const { driver, professional, reviewer, report } = await createReportedJob({
      status: "completed",
    });

    await eraseAccounts(driver, professional);

    const response = await reviewer.get(`/review/reports/${report.id}`);
    expect(response.body).toMatchObject({
      report: { category: REPORT.category, reporter: { name: null } },
      drivenRoute: [],
    });
  });
});

describe("the erasure of a party to an open report", () => {
  it.each([
    [29 * DAY_MS - 1, REPORT.description],
    [29 * DAY_MS, null],
  ])(
    "%i ms after the reported user's deletion leaves the text %j",
    async (elapsedMs, description) => {
      const { driver, professional } = await createReportedJob({ status: "completed" });
      await professional.delete("/me").expect(204);

      await server.advanceClock(elapsedMs);

      expect((await driver.get("/me/reports")).body.items).toMatchObject([{ description }]);
    },
  );

  it("runs within a day of the report's resolution", async () => {
    const { professional, reviewer, report } = await createReportedJob({ status: "completed" });
    await eraseAccounts(professional);
    await resolveReport(reviewer, report.id).expect(200);

    await server.advanceClock(DAY_MS);

    expect(await findStoredValues([String(professional.cpf)])).toEqual([]);
  });

  it("is not postponed for the reporter", async () => {
    const { driver } = await createReportedJob({ status: "completed" });

    await eraseAccounts(driver);

    expect(await findStoredValues([String(driver.cpf)])).toEqual([]);
  });
});
