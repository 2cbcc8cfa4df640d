import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Card } from "@/components/ui/card";
import { useIncomingRequestsQuery } from "@/hooks/use-incoming-requests";
import type { IncomingRequest } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";
import { CountdownRing } from "./countdown-ring";
import { OfferPill } from "./offer-pill";
import { ServiceSummary } from "./service-summary";
import { WithdrawOfferButton } from "./withdraw-offer-button";

function IncomingRequestCard({ request }: { request: IncomingRequest }): ReactElement {
  const { requestId, offer } = request;
  return (
    <Card borderColor={offer ? "outline" : "primary"}>
      <Pressable
        role="button"
        className="active:opacity-60"
        onPress={() => navigateTo({ name: "IncomingRequest", params: { requestId } })}
      >
        <ServiceSummary
          request={request}
          location={request.pickup.area}
          trailing={<CountdownRing request={request} isSmall />}
        />
      </Pressable>
      {offer && (
        <View className="-mb-3 -mr-3 flex-row flex-wrap items-center justify-between pt-2">
          <OfferPill offer={offer} />
          <WithdrawOfferButton requestId={requestId} />
        </View>
      )}
    </Card>
  );
}

/** One card for each request that awaits an answer and for each sent offer. */
export function IncomingRequestCards(): ReactElement[] {
  const { data: requests = [] } = useIncomingRequestsQuery();
  return requests.map((request) => (
    <IncomingRequestCard key={request.requestId} request={request} />
  ));
}
