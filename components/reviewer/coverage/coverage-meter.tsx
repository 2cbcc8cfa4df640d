import type { ReactElement } from "react";
import { ProgressBar } from "@/components/progress-bar";
import type { CoverageState } from "@/lib/api/generated";

export function CoverageMeter({ state }: { state: CoverageState }): ReactElement | null {
  if (state.activeCityCount === 0) return null;
  return <ProgressBar fraction={state.activeCityCount / state.cityCount} color="success" />;
}
