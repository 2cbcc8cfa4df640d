import type { CoverageState } from "@/lib/api/generated";
import { formatNumber } from "@/lib/i18n/format";
import { i18n } from "@/lib/i18n/i18n";

export function sortCoveredStatesFirst(states: CoverageState[]): CoverageState[] {
  return [
    ...states.filter((state) => state.activeCityCount > 0),
    ...states.filter((state) => state.activeCityCount === 0),
  ];
}

/** "645 de 645 cidades atendidas", summed over `states`. */
export function formatCityCounts(states: CoverageState[]): string {
  const activeCityCount = states.reduce((sum, state) => sum + state.activeCityCount, 0);
  const cityCount = states.reduce((sum, state) => sum + state.cityCount, 0);
  return i18n.t("reviewer.coverage.cityCount", {
    count: cityCount,
    active: formatNumber(activeCityCount),
    total: formatNumber(cityCount),
  });
}
