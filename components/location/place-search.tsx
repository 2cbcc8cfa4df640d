import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ListScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { usePlaceSearch } from "@/hooks/use-geocoding";
import type { Coordinates, Place } from "@/lib/api/generated";
import { createPlaceSelection, type LocationDraft } from "@/lib/request-draft/draft";
import { PlaceResults } from "./place-results";

interface PlaceSearchProps extends PropsWithChildren {
  header: ReactNode;
  location: LocationDraft;
  /** Results near it rank first. */
  position: Coordinates | undefined;
  onChange(changes: LocationDraft): void;
}

/** A full-screen address search. `children` are shown until the user types. */
export function PlaceSearch({
  header,
  location,
  position,
  onChange,
  children,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const text = location.searchText ?? "";
  const search = usePlaceSearch(text, position);

  function selectPlace(place: Place): void {
    onChange(createPlaceSelection(place));
  }

  return (
    <ListScreen header={header}>
      <SearchField
        label={t("location.search.label")}
        value={text}
        autoFocus={location.searchText !== undefined}
        autoComplete="street-address"
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="gap-3 pb-4"
      >
        {text.trim() ? (
          <PlaceResults search={search} onSelect={selectPlace} />
        ) : (
          <>
            {children}
            <Text variant="small" color="onSurfaceVariant" className="pt-1">
              {t("location.search.hint")}
            </Text>
          </>
        )}
      </ScrollView>
    </ListScreen>
  );
}
