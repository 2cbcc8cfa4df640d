import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useRef } from "react";
import {
  getPublicProfile,
  hireOffer,
  listOffers,
  type Offer,
  type OfferList,
  type PublicProfile,
  type ServiceRequest,
} from "@/lib/api/generated";
import { useRealtimeEvent } from "./use-realtime";
import { REQUEST_POLL_INTERVAL_MS, useRequestMutation } from "./use-requests";
import { useServices } from "./use-runtime";

const OFFERS_KEY = "offers";

export function useOffersQuery({ id, version }: ServiceRequest): UseQueryResult<OfferList> {
  return useQuery({
    // With the version in the key, a restarted search never shows the offers of the previous one.
    queryKey: [OFFERS_KEY, id, version],
    queryFn: async () => (await listOffers({ path: { id } })).data,
    refetchInterval: REQUEST_POLL_INTERVAL_MS,
  });
}

export function usePublicProfileQuery(professionalId: string): UseQueryResult<PublicProfile> {
  return useQuery({
    queryKey: ["public-profile", professionalId],
    queryFn: async () => (await getPublicProfile({ path: { id: professionalId } })).data,
  });
}

type OfferUpdater = (requestId: string, offerId: string, offer: Offer | null) => Promise<void>;

/** Returns the function that adds or, given null, removes an offer at once and then refetches. */
export function useOfferUpdater(): OfferUpdater {
  const queryClient = useQueryClient();
  return async (requestId, offerId, offer) => {
    const filters = { queryKey: [OFFERS_KEY, requestId] };
    // A response that is under way predates this change.
    await queryClient.cancelQueries(filters);
    queryClient.setQueriesData<OfferList>(filters, (list) => {
      if (!list) return list;
      const otherOffers = list.items.filter(({ id }) => id !== offerId);
      return { ...list, items: offer ? [...otherOffers, offer] : otherOffers };
    });
    await queryClient.invalidateQueries(filters);
  };
}

export function useOfferEvents(onNewOffer: (offer: Offer) => void): void {
  const queryClient = useQueryClient();
  const updateOffer = useOfferUpdater();
  const closedOfferIds = useRef(new Set<string>());

  function refetchOffers({ requestId }: { requestId: string }): void {
    void queryClient.invalidateQueries({ queryKey: [OFFERS_KEY, requestId] });
  }

  useRealtimeEvent("search:progress", refetchOffers);
  useRealtimeEvent("offer:closed", ({ requestId, offerId }) => {
    closedOfferIds.current.add(offerId);
    void updateOffer(requestId, offerId, null);
  });
  useRealtimeEvent("offer:new", (offer) => {
    if (closedOfferIds.current.has(offer.id)) {
      // Either the events are out of order or the offer reopened; only the server knows which.
      refetchOffers(offer);
    } else {
      void updateOffer(offer.requestId, offer.id, offer);
      onNewOffer(offer);
    }
  });
}

export function useHireOfferMutation(offer: Offer): UseMutationResult<ServiceRequest, Error, void> {
  const { feedback } = useServices();
  return useRequestMutation(
    () => hireOffer({ path: { id: offer.requestId }, body: { offerId: offer.id } }),
    () => feedback.vibrateSuccess(),
  );
}
