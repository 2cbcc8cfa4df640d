import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CallButton } from "@/components/call-button";
import { JobTimeline } from "@/components/job-timeline";
import { LocationAccessNotice, NoFixNotice } from "@/components/location/location-access-notice";
import { MapScreen } from "@/components/map/map-screen";
import { CloseStalledJob } from "@/components/tracking/close-stalled-job";
import { Button } from "@/components/ui/button";
import { BackButton } from "@/components/ui/header";
import { useCloseStalledJobMutation } from "@/hooks/use-jobs";
import { useHasLostGpsFix } from "@/hooks/use-location-sharing";
import { useTapLock } from "@/hooks/use-tap-lock";
import type { Job, JobStage } from "@/lib/api/generated";
import { getDestination } from "@/lib/jobs/destination";
import { ActiveJobMap } from "./active-job-map";
import { DestinationSummary } from "./destination-summary";
import { DriverRow } from "./driver-row";
import { JobOptionsButton } from "./job-options-button";
import { NavigateButton } from "./navigate-button";
import { UnsentChangesNotice } from "./unsent-changes-notice";

function StageButton({ stage, onPress }: { stage: JobStage; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const isLocked = useTapLock();
  return (
    <Button
      label={t(`jobs.active.stages.${stage}`)}
      size="jobButton"
      isDisabled={isLocked}
      onPress={onPress}
    />
  );
}

interface JobProgressViewProps {
  job: Job;
  nextStage: JobStage;
  onAdvance(): void;
}

export function JobProgressView({ job, nextStage, onAdvance }: JobProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const closeStalledJob = useCloseStalledJobMutation(job.id);
  const hasLostGpsFix = useHasLostGpsFix();
  const destination = getDestination(job);
  return (
    <MapScreen
      map={<ActiveJobMap job={job} />}
      offlineMessage={t("jobs.queue.offline")}
      overlay={
        <View pointerEvents="box-none" className="flex-row justify-between">
          <BackButton isFloating />
          <JobOptionsButton job={job} />
        </View>
      }
      footer={
        <>
          <View className="flex-row flex-wrap gap-3">
            {destination && <NavigateButton destination={destination} />}
            {job.driver.phone ? (
              <CallButton phone={job.driver.phone} variant="secondary" className="min-w-32 grow" />
            ) : null}
          </View>
          <StageButton key={nextStage} stage={nextStage} onPress={onAdvance} />
        </>
      }
    >
      <UnsentChangesNotice />
      <LocationAccessNotice hint={t("jobs.active.locationHint")} />
      {hasLostGpsFix && <NoFixNotice />}
      <CloseStalledJob job={job} mutation={closeStalledJob} />
      <DestinationSummary job={job} />
      <View className="border-b border-outline pb-3">
        <JobTimeline status={job.status} />
      </View>
      <DriverRow job={job} />
    </MapScreen>
  );
}
