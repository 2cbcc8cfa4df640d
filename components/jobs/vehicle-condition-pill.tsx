import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/pill";
import type { Job } from "@/lib/api/generated";

/** The flat tire's position, or whether a towed vehicle rolls. Other services have neither. */
export function VehicleConditionPill({
  request: { rolls, wheelPosition },
}: {
  request: Pick<Job, "rolls" | "wheelPosition">;
}): ReactElement | null {
  const { t } = useTranslation();
  if (wheelPosition) {
    return <Pill icon="tire" color="info" label={t(`vehicles.wheelPositions.${wheelPosition}`)} />;
  }
  if (rolls === null) return null;
  return rolls ? (
    <Pill color="success" label={t("jobs.vehicle.rolls")} />
  ) : (
    <Pill icon="alert" color="warning" label={t("jobs.vehicle.doesNotRoll")} />
  );
}
