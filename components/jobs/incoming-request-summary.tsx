import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RouteSummary } from "@/components/route-summary";
import { IconTile } from "@/components/ui/icon-tile";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { SERVICE_ICONS, VEHICLE_CLASS_ICONS } from "@/constants/icons";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { IncomingRequest } from "@/lib/api/generated";
import { formatDistance, formatMoney } from "@/lib/i18n/format";
import { formatPriceBreakdown } from "@/lib/jobs/format-price-breakdown";
import { formatVehicleName } from "@/lib/vehicles/format-vehicle";
import { CountdownRing } from "./countdown-ring";
import { OfferPill } from "./offer-pill";
import { VehicleConditionPill } from "./vehicle-condition-pill";

interface SummaryProps {
  request: IncomingRequest;
  isClosed: boolean;
}

function PriceSection({ request, isClosed }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = SERVICE_ICONS[request.service];
  const service = t(`catalog.services.${request.service}`);
  const title = t("jobs.incoming.newRequest", { service });
  const price = formatMoney(request.priceCents);
  useAnnouncement(request.offer ? t("jobs.offer.sent") : `${title}, ${price}`);

  const openPill = request.offer ? (
    <OfferPill offer={request.offer} />
  ) : (
    <Pill icon={icon} color={color} label={title} />
  );
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 items-start gap-0.5">
        {isClosed ? <Pill icon={icon} color="onSurfaceVariant" label={service} /> : openPill}
        <Text
          role="heading"
          variant="hero"
          color={isClosed ? "onSurfaceVariant" : "onSurface"}
          isCompact
        >
          {price}
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          {formatPriceBreakdown(request.priceBreakdown, request.route?.distanceKm)}
        </Text>
      </View>
      {!isClosed && <CountdownRing request={request} />}
    </View>
  );
}

function RouteSection({ request }: { request: IncomingRequest }): ReactElement {
  const { t } = useTranslation();
  const { pickup, dropoff, route } = request;
  const towDistance = route && formatDistance(route.distanceKm, route.isEstimated);
  return (
    <View className="border-y border-outline py-3">
      <RouteSummary
        pickup={{
          title: pickup.area ?? t("jobs.incoming.unknownArea"),
          subtitle: t("jobs.incoming.approach", {
            distance: formatDistance(request.distanceKm),
            minutes: request.etaMin,
          }),
        }}
        dropoff={
          dropoff && {
            title: dropoff.area ?? t("jobs.incoming.unknownArea"),
            subtitle: towDistance && t("jobs.incoming.towDistance", { distance: towDistance }),
          }
        }
      />
    </View>
  );
}

function VehicleSection({ request }: { request: IncomingRequest }): ReactElement {
  const { t } = useTranslation();
  const { vehicle } = request;
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={VEHICLE_CLASS_ICONS[vehicle.class]} size={40} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text variant="bodyStrong">{formatVehicleName(vehicle)}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {t(`catalog.vehicleClasses.${vehicle.class}`)} · {vehicle.year}
          </Text>
        </View>
        <VehicleConditionPill request={request} />
      </View>
    </View>
  );
}

export function IncomingRequestSummary({ request, isClosed }: SummaryProps): ReactElement {
  return (
    <>
      <PriceSection request={request} isClosed={isClosed} />
      <RouteSection request={request} />
      <VehicleSection request={request} />
    </>
  );
}
