import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import Animated, { FadeInRight } from "react-native-reanimated";
import { useStableList } from "@/hooks/use-stable-list";
import type { Offer } from "@/lib/api/generated";
import { listHighlights, type OfferSort, sortOffers } from "@/lib/requests/offer-ranking";
import { sizes } from "@/theme.config";
import { OfferCard } from "./offer-card";

interface OfferListProps {
  offers: Offer[];
  sort: OfferSort;
  header: ReactElement;
  onOpen(offer: Offer): void;
  onHire(offer: Offer): void;
}

export function OfferList({ offers, sort, header, onOpen, onHire }: OfferListProps): ReactElement {
  const sortedOffers = useMemo(() => sortOffers(offers, sort), [offers, sort]);
  const { visibleItems, isLocked, touchHandlers } = useStableList(sortedOffers);
  return (
    <View testID="offer-list" className="flex-1" {...touchHandlers}>
      <FlashList
        data={visibleItems}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item: offer, index }) => (
          // Reanimated skips an entering animation when the system asks for reduced motion.
          <Animated.View entering={FadeInRight} style={{ paddingBottom: sizes.contentGap }}>
            <OfferCard
              offer={offer}
              highlights={listHighlights(offer, visibleItems)}
              isHireDisabled={isLocked(index)}
              onOpen={() => onOpen(offer)}
              onHire={() => onHire(offer)}
            />
          </Animated.View>
        )}
        ListHeaderComponent={header}
        // The default keeps the first visible row in place, which hides a better offer above it.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
