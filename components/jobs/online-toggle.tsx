import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LocationAccessNotice, NoFixNotice } from "@/components/location/location-access-notice";
import { ErrorNotice } from "@/components/ui/notice";
import { useAvailabilityToggle } from "@/hooks/use-availability-toggle";
import { useActiveJob } from "@/hooks/use-current-job";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLocationAccess } from "@/hooks/use-location";
import { useHasLostGpsFix } from "@/hooks/use-location-sharing";
import { useIsAvailable } from "@/hooks/use-presence";
import { AvailabilityCard, type AvailabilityState } from "./availability-card";

export function OnlineToggle({ hasPrices }: { hasPrices: boolean }): ReactElement {
  const { t } = useTranslation();
  const toggle = useAvailabilityToggle();
  const isAvailable = useIsAvailable();
  const activeJob = useActiveJob();
  const isOnline = useIsOnline();
  const { access } = useLocationAccess();
  const hasLostGpsFix = useHasLostGpsFix();

  function getState(): AvailabilityState {
    if (!isAvailable) return "off";
    if (activeJob) return "onJob";
    const lacksAccess = access !== undefined && access !== "granted";
    const isMatchable = hasPrices && isOnline && !lacksAccess && !hasLostGpsFix;
    return isMatchable ? "receiving" : "unreachable";
  }

  return (
    <>
      <AvailabilityCard state={getState()} isBusy={toggle.isBusy} onChange={toggle.setAvailable} />
      <ErrorNotice error={toggle.error} />
      <LocationAccessNotice hint={t("jobs.availability.locationHint")} />
      {toggle.hasNoFix && <NoFixNotice onRetry={() => toggle.setAvailable(true)} />}
      {hasLostGpsFix && <NoFixNotice />}
    </>
  );
}
