import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { OFFER_SORTS, type OfferSort } from "@/lib/requests/offer-ranking";

interface SortChipsProps {
  value: OfferSort;
  onChange(sort: OfferSort): void;
}

export function SortChips({ value, onChange }: SortChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("offers.sortBy")}
      className="-mb-1 -mt-3 flex-row flex-wrap gap-x-2"
    >
      {OFFER_SORTS.map((sort) => (
        <Chip
          key={sort}
          label={t(`offers.sorts.${sort}`)}
          isSelected={sort === value}
          onPress={() => onChange(sort)}
        />
      ))}
    </View>
  );
}
