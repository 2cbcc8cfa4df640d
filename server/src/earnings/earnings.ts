import { and, count, eq, gte, sql, sum } from "drizzle-orm";
import { DateTime, Interval } from "luxon";
import type { AppContext } from "../context";
import type { PaymentMethod } from "../payments/schemas";
import { paymentMethodEnum, paymentRecords } from "../payments/tables";
import type { Earnings, EarningsPeriod, EarningsTotal } from "./schemas";

const TIME_ZONE = "America/Sao_Paulo";

interface Subtotal extends EarningsTotal {
  date: string;
  method: PaymentMethod;
}

function listSubtotals(
  { database }: AppContext,
  professionalId: string,
  start: DateTime,
): Promise<Subtotal[]> {
  const { method, amountCents, recordedAt } = paymentRecords;
  return database
    .select({
      date: sql<string>`to_char(${recordedAt} at time zone ${TIME_ZONE}, 'YYYY-MM-DD')`.as("date"),
      method,
      totalCents: sum(amountCents).mapWith(Number),
      jobCount: count(),
    })
    .from(paymentRecords)
    .where(
      and(eq(paymentRecords.professionalId, professionalId), gte(recordedAt, start.toJSDate())),
    )
    .groupBy((fields) => [fields.date, fields.method]);
}

function sumSubtotals(subtotals: Subtotal[]): EarningsTotal {
  return {
    totalCents: subtotals.reduce((total, subtotal) => total + subtotal.totalCents, 0),
    jobCount: subtotals.reduce((total, subtotal) => total + subtotal.jobCount, 0),
  };
}

function summarizePeriod(allSubtotals: Subtotal[], start: DateTime, end: DateTime): EarningsPeriod {
  const dayCount = Interval.fromDateTimes(start, end).count("days");
  const dates = Array.from({ length: dayCount }, (_, index) =>
    start.plus({ days: index }).toFormat("yyyy-MM-dd"),
  );
  const subtotals = allSubtotals.filter((subtotal) => dates.includes(subtotal.date));
  return {
    ...sumSubtotals(subtotals),
    days: dates.map((date) => ({
      date,
      ...sumSubtotals(subtotals.filter((subtotal) => subtotal.date === date)),
    })),
    methods: paymentMethodEnum.enumValues.map((method) => ({
      method,
      ...sumSubtotals(subtotals.filter((subtotal) => subtotal.method === method)),
    })),
  };
}

export async function getEarnings(context: AppContext, professionalId: string): Promise<Earnings> {
  const now = DateTime.fromJSDate(context.clock.now(), { zone: TIME_ZONE });
  const last7DaysStart = now.startOf("day").minus({ days: 6 });
  const earliestStart = DateTime.min(last7DaysStart, now.startOf("month"));
  const subtotals = await listSubtotals(context, professionalId, earliestStart);
  return {
    today: summarizePeriod(subtotals, now.startOf("day"), now.endOf("day")),
    last7Days: summarizePeriod(subtotals, last7DaysStart, now.endOf("day")),
    week: summarizePeriod(subtotals, now.startOf("week"), now.endOf("week")),
    month: summarizePeriod(subtotals, now.startOf("month"), now.endOf("month")),
  };
}
