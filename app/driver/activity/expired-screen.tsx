import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmergencyButton } from "@/components/emergency/emergency-button";
import { SearchIllustration } from "@/components/illustrations/search-illustration";
import { RequestOverview } from "@/components/request/request-overview";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHasReceivedOffers } from "@/hooks/use-has-received-offers";
import { useRetryRequestMutation } from "@/hooks/use-requests";
import type { ServiceRequest } from "@/lib/api/generated";
import { formatDistance } from "@/lib/i18n/format";

export function ExpiredScreen({ request }: { request: ServiceRequest }): ReactElement {
  const { t } = useTranslation();
  const { id, searchRadiusKm, nextSearchRadiusKm } = request;
  const retryRequest = useRetryRequestMutation(id);
  const hasReceivedOffers = useHasReceivedOffers(request);
  const title = t(hasReceivedOffers ? "offers.timedOut" : "offers.expired");
  const radiusHint = t(nextSearchRadiusKm ? "offers.expiredHint" : "offers.expiredAtLimitHint", {
    radius: formatDistance(searchRadiusKm),
  });
  useAnnouncement(title);

  function getRetryProps(radiusKm: number): Omit<ButtonProps, "label"> {
    const isChosen = retryRequest.variables === radiusKm;
    return {
      isBusy: retryRequest.isPending && isChosen,
      isDisabled: retryRequest.isPending && !isChosen,
      onPress: () => retryRequest.mutate(radiusKm),
    };
  }

  return (
    <Screen
      header={<Header title={t("offers.title")} trailing={<EmergencyButton variant="icon" />} />}
      footer={
        <>
          <ErrorNotice error={retryRequest.error} />
          {nextSearchRadiusKm !== null && (
            <Button
              label={t("offers.widen", { radius: formatDistance(nextSearchRadiusKm) })}
              {...getRetryProps(nextSearchRadiusKm)}
            />
          )}
          <Button
            label={t("common.retry")}
            variant={nextSearchRadiusKm ? "secondary" : "primary"}
            {...getRetryProps(searchRadiusKm)}
          />
        </>
      }
    >
      <EmptyState
        picture={<SearchIllustration isSearching={false} />}
        title={title}
        message={hasReceivedOffers ? t("offers.timedOutHint") : radiusHint}
      />
      {/* An old request can be repeated from Activity, when the vehicle may be elsewhere. */}
      <Card className="gap-3">
        <RequestOverview {...request} />
      </Card>
    </Screen>
  );
}
