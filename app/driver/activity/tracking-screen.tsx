import { type ReactElement, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CallButton } from "@/components/call-button";
import { MapScreen } from "@/components/map/map-screen";
import { ProfessionalRow } from "@/components/offers/professional-row";
import { JobTimeline } from "@/components/job-timeline";
import { CloseStalledJob } from "@/components/tracking/close-stalled-job";
import { ShareButton, ShareLinkNotice } from "@/components/tracking/share-link";
import { TrackingActions } from "@/components/tracking/tracking-actions";
import { TrackingHeadline } from "@/components/tracking/tracking-headline";
import { TrackingMap, TrackingMapControls } from "@/components/tracking/tracking-map";
import { Notice } from "@/components/ui/notice";
import { useCloseRequestMutation } from "@/hooks/use-requests";
import type { ServiceRequest } from "@/lib/api/generated";

export function TrackingScreen({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { id, status, professional } = request;
  const closeRequest = useCloseRequestMutation(id);
  const [focusRevision, recenterMap] = useReducer((revision: number) => revision + 1, 0);

  return (
    <MapScreen
      map={<TrackingMap request={request} focusRevision={focusRevision} />}
      overlay={<TrackingMapControls onRecenter={recenterMap} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {professional?.phone ? (
            <CallButton phone={professional.phone} className="min-w-28 grow-[2]" />
          ) : null}
          <ShareButton requestId={id} />
        </View>
      }
    >
      <TrackingHeadline request={request} />
      <JobTimeline status={status} />
      {professional && (
        <View className="border-t border-outline pt-3">
          <ProfessionalRow professional={professional} truckPlate={professional.truckPlate} />
        </View>
      )}
      {status === "arrived" && (
        <Notice tone="info" icon="shield-check" message={t("tracking.checkPlate")} />
      )}
      <CloseStalledJob job={request} mutation={closeRequest} />
      <ShareLinkNotice requestId={id} />
      <TrackingActions request={request} />
    </MapScreen>
  );
}
