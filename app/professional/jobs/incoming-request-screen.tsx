import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { IncomingRequestActions } from "@/components/jobs/incoming-request-actions";
import { IncomingRequestMap } from "@/components/jobs/incoming-request-map";
import { IncomingRequestSummary } from "@/components/jobs/incoming-request-summary";
import { UnavailableJobView } from "@/components/jobs/unavailable-job-view";
import { MapScreen } from "@/components/map/map-screen";
import { Button } from "@/components/ui/button";
import { BackButton } from "@/components/ui/header";
import { useDisplayedRequest } from "@/hooks/use-displayed-request";
import { useIncomingRequestsQuery } from "@/hooks/use-incoming-requests";
import { goBack } from "@/lib/navigation/navigation";

export function IncomingRequestScreen({ requestId }: ScreenProps<"IncomingRequest">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestsQuery = useIncomingRequestsQuery();
  const { request, isClosed, nextRequests, displayRequest } = useDisplayedRequest(
    requestsQuery.data ?? [],
    requestId,
  );
  if (!request) return <UnavailableJobView kind="incoming" query={requestsQuery} />;

  const nextRequest = nextRequests.at(0);

  function leaveRequest(): void {
    // The response to Decline can arrive after a hire or Back has opened another screen.
    if (!navigation.isFocused()) return;
    if (nextRequest) displayRequest(nextRequest);
    else goBack();
  }

  return (
    <MapScreen
      map={<IncomingRequestMap request={request} />}
      overlay={
        <View pointerEvents="box-none" className="flex-row items-start justify-between gap-3">
          <BackButton isFloating />
          {nextRequest && (
            <Button
              label={t("jobs.incoming.others", { count: nextRequests.length })}
              icon="bell-ring"
              size="touchTarget"
              className="shrink"
              onPress={leaveRequest}
            />
          )}
        </View>
      }
      footer={
        <IncomingRequestActions
          key={request.requestId}
          request={request}
          isClosed={isClosed}
          hasNext={nextRequest !== undefined}
          onLeave={leaveRequest}
        />
      }
    >
      <IncomingRequestSummary key={request.requestId} request={request} isClosed={isClosed} />
    </MapScreen>
  );
}
