import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { getLocale, i18n } from "./i18n";

/** "R$ 230", with cents only when there are any: "R$ 4,10". */
export function formatMoney(cents: number): string {
  const digitCount = cents % 100 === 0 ? 0 : 2;
  return (cents / 100).toLocaleString(getLocale(), {
    style: "currency",
    currency: "BRL",
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

export function formatNumber(value: number): string {
  return value.toLocaleString(getLocale(), { maximumFractionDigits: 1 });
}

export function formatRating(average: number): string {
  return average.toLocaleString(getLocale(), {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}

/** "20 km", or "about 20 km" for an estimated route. */
export function formatDistance(distanceKm: number, isEstimated = false): string {
  return i18n.t(isEstimated ? "common.estimatedDistance" : "common.distance", {
    distance: formatNumber(distanceKm),
  });
}

export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(getLocale(), {
    hour: "2-digit",
    minute: "2-digit",
  });
}

export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(getLocale(), {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)} · ${formatTime(timestamp)}`;
}

/** "4 s ago", "3 min ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatAge(ageMs: number): string {
  if (ageMs < SECOND_MS) return i18n.t("common.age.now");
  if (ageMs < MINUTE_MS) {
    return i18n.t("common.age.seconds", { value: Math.floor(ageMs / SECOND_MS) });
  }
  if (ageMs < HOUR_MS) {
    return i18n.t("common.age.minutes", { value: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) return i18n.t("common.age.hours", { value: Math.floor(ageMs / HOUR_MS) });
  return i18n.t("common.age.days", { count: Math.floor(ageMs / DAY_MS) });
}
