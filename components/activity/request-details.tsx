import type { ReactElement } from "react";
import { ProfessionalRow } from "@/components/offers/professional-row";
import { OwnRatingCard } from "@/components/ratings/own-rating-card";
import { JobReports } from "@/components/reports/job-reports";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import type { ServiceRequest } from "@/lib/api/generated";
import { EventTimeline } from "./event-timeline";
import { PaymentCard } from "./payment-card";
import { RequestVehicleCard } from "./request-vehicle-card";
import { RouteCard } from "./route-card";

export function RequestDetailsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-32" />
      <SkeletonBlock className="h-20" />
      <SkeletonBlock className="h-72" />
    </Skeleton>
  );
}

export function RequestDetails({ request }: { request: ServiceRequest }): ReactElement {
  const { id, professional, rating } = request;
  return (
    <>
      <PaymentCard request={request} />
      {professional && (
        <Card>
          <ProfessionalRow professional={professional} truckPlate={professional.truckPlate} />
        </Card>
      )}
      {rating && <OwnRatingCard requestId={id} rating={rating} />}
      <RouteCard request={request} />
      <RequestVehicleCard request={request} />
      <EventTimeline entries={request.timeline} />
      <JobReports requestId={id} canReport={request.hiredOfferId !== null} />
    </>
  );
}
