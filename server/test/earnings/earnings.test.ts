import { describe, expect, it } from "vitest";
import { paymentRecords } from "../../src/payments/tables";
import { createTestProfessional } from "../support/professionals";
import { createTestJob } from "../support/requests";
import { server } from "../support/test-server";

// The test clock stands at noon of Wednesday 2050-03-16 in São Paulo.
describe("GET /me/earnings", () => {
  it.each([
    ["2050-03-16T00:00:00-03:00", ["today", "week", "last7Days", "month"]],
    ["2050-03-15T23:59:59-03:00", ["week", "last7Days", "month"]],
    ["2050-03-14T00:00:00-03:00", ["week", "last7Days", "month"]],
    ["2050-03-13T23:59:59-03:00", ["last7Days", "month"]],
    ["2050-03-10T00:00:00-03:00", ["last7Days", "month"]],
    ["2050-03-09T23:59:59-03:00", ["month"]],
    ["2050-03-01T00:00:00-03:00", ["month"]],
    ["2050-02-28T23:59:59-03:00", []],
  ])("counts a payment of %s in %j", async (time, expectedPeriods) => {
    const { professional } = await createTestJob({ status: "completed" });
    await server.context.database.update(paymentRecords).set({ recordedAt: new Date(time) });

    const { body } = await professional.get("/me/earnings");

    const periods = ["today", "week", "last7Days", "month"];
    expect(periods.filter((period) => body[period].totalCents === 23_000)).toEqual(expectedPeriods);
  });

  it("extends the last 7 days into the previous month", async () => {
    server.clock.time = new Date("2050-02-28T12:00:00-03:00");
    const { professional } = await createTestJob({ status: "completed" });
    server.clock.time = new Date("2050-03-01T23:00:00-03:00");

    const { body } = await professional.get("/me/earnings");

    expect(body.last7Days.days.slice(-2)).toEqual([
      { date: "2050-02-28", totalCents: 23_000, jobCount: 1 },
      { date: "2050-03-01", totalCents: 0, jobCount: 0 },
    ]);
  });

  it.each([
    ["today", 1],
    ["last7Days", 7],
    ["week", 7],
    ["month", 31],
  ])("gives %s %i daily bars", async (period, expectedCount) => {
    const professional = await createTestProfessional();

    const { body } = await professional.get("/me/earnings");

    expect(body[period].days).toHaveLength(expectedCount);
  });

  it("totals the professional's own payments by method", async () => {
    const { professional } = await createTestJob({ status: "completed" });
    await createTestJob({ professional, status: "completed" });
    await createTestJob({ professional, status: "completed", paymentMethod: "credit" });
    await createTestJob({ status: "completed" });

    const { body } = await professional.get("/me/earnings");

    expect(body.today.methods).toEqual([
      { method: "cash", totalCents: 46_000, jobCount: 2 },
      { method: "debit", totalCents: 0, jobCount: 0 },
      { method: "credit", totalCents: 23_000, jobCount: 1 },
      { method: "pix", totalCents: 0, jobCount: 0 },
    ]);
  });
});
