import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { SwitchRow } from "@/components/ui/switch-row";

const STATE_COLORS = {
  off: "onSurfaceVariant",
  receiving: "success",
  onJob: "success",
  unreachable: "warning",
} as const;

export type AvailabilityState = keyof typeof STATE_COLORS;

interface AvailabilityCardProps {
  state: AvailabilityState;
  isBusy?: boolean;
  onChange(isAvailable: boolean): void;
}

export function AvailabilityCard({ state, isBusy, onChange }: AvailabilityCardProps): ReactElement {
  const { t } = useTranslation();
  const isOn = state !== "off";
  const color = STATE_COLORS[state];
  return (
    <Card borderColor={isOn ? color : "outline"}>
      <SwitchRow
        accessibilityLabel={t("jobs.availability.label")}
        label={t(isOn ? "jobs.availability.online" : "jobs.availability.offline")}
        description={t(`jobs.availability.${state}`)}
        leading={<IconTile icon={isOn ? "access-point" : "access-point-off"} color={color} />}
        isOn={isOn}
        isBusy={isBusy}
        onChange={onChange}
      />
    </Card>
  );
}
