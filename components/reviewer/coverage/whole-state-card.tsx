import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "@/components/reviewer/action-history";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { SwitchRow } from "@/components/ui/switch-row";
import { useStateCoverageMutation } from "@/hooks/use-coverage";
import type { CoverageState } from "@/lib/api/generated";
import { formatCityCounts } from "@/lib/review/coverage";
import { CoverageMeter } from "./coverage-meter";

type CoverageChange = "enable" | "disable";

interface StateChangeDialogProps {
  state: CoverageState;
  change: CoverageChange;
  onClose(): void;
}

function StateChangeDialog({ state, change, onClose }: StateChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useStateCoverageMutation(state.state);
  return (
    <ConfirmDialog
      isVisible
      title={t(`reviewer.coverage.${change}.title`, { name: state.name })}
      message={t(`reviewer.coverage.${change}.message`)}
      confirmLabel={t(`reviewer.coverage.${change}.confirm`)}
      isDestructive={change === "disable"}
      isBusy={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate({ isActive: change === "enable" }, { onSuccess: onClose })}
      onDismiss={onClose}
    />
  );
}

export function WholeStateCard({ state }: { state: CoverageState }): ReactElement {
  const { t } = useTranslation();
  const [unconfirmedChange, setUnconfirmedChange] = useState<CoverageChange | null>(null);
  const isFullyCovered = state.activeCityCount === state.cityCount;
  const isPartlyCovered = state.activeCityCount > 0 && !isFullyCovered;
  return (
    <Card borderColor={isFullyCovered ? "success" : "outline"} className="gap-3">
      <SwitchRow
        label={t("reviewer.coverage.wholeState")}
        description={formatCityCounts([state])}
        isOn={isFullyCovered}
        onChange={(isOn) => setUnconfirmedChange(isOn ? "enable" : "disable")}
      />
      <CoverageMeter state={state} />
      {state.latestAction && <ActionRow action={state.latestAction} />}
      {isPartlyCovered && (
        <Button
          label={t("reviewer.coverage.disableAll")}
          variant="secondary"
          size="touchTarget"
          onPress={() => setUnconfirmedChange("disable")}
        />
      )}
      {unconfirmedChange && (
        <StateChangeDialog
          state={state}
          change={unconfirmedChange}
          onClose={() => setUnconfirmedChange(null)}
        />
      )}
    </Card>
  );
}
