import type { DailyEarnings, Earnings } from "@/lib/api/generated";
import { formatTime } from "@/lib/i18n/format";
import { getLocale } from "@/lib/i18n/i18n";
import { getServerTime } from "@/lib/server-clock";

export const EARNINGS_PERIODS = ["today", "week", "month"] as const satisfies (keyof Earnings)[];
export type EarningsPeriodName = (typeof EARNINGS_PERIODS)[number];

export function getBestDayCents(days: DailyEarnings[]): number {
  return Math.max(0, ...days.map(({ totalCents }) => totalCents));
}

/** `date` is YYYY-MM-DD, which parses as UTC and must not shift with the device's time zone. */
export function formatCalendarDate(date: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString(getLocale(), { ...options, timeZone: "UTC" });
}

/** "14:20" for a job that ended today, and "16 de mar." for an earlier one. */
export function formatJobEnd(timestamp: string): string {
  const endDate = new Date(timestamp);
  const currentDate = new Date(getServerTime());
  if (endDate.toDateString() === currentDate.toDateString()) return formatTime(timestamp);

  const year = endDate.getFullYear() === currentDate.getFullYear() ? undefined : "numeric";
  return endDate.toLocaleDateString(getLocale(), { day: "numeric", month: "short", year });
}
