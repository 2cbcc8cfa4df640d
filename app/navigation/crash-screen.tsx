import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ErrorState } from "@/components/ui/error-state";
import { BackButton } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

/** Replaces a screen that threw while rendering, so that pings and the status queue keep running. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen header={<BackButton />}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
