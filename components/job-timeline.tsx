import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Stepper } from "@/components/ui/stepper";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { RequestStatus } from "@/lib/api/generated";

const JOB_STAGES: RequestStatus[] = ["hired", "en_route", "arrived", "in_service", "completed"];

/** The stages of an active job. It announces each change of `status`. */
export function JobTimeline({ status }: { status: RequestStatus }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t(`catalog.statuses.${status}`));
  return (
    <Stepper
      labels={JOB_STAGES.map((stage) => t(`catalog.statuses.${stage}`))}
      currentIndex={JOB_STAGES.indexOf(status)}
    />
  );
}
