import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ListScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { usePlaceSearch } from "@/hooks/use-geocoding";
import type { Coordinates } from "@/lib/api/generated";
import { createPlaceSelection, type LocationDraft } from "@/lib/request-draft/draft";
import { PlaceResults } from "./place-results";
import { SearchExamples } from "./search-examples";

interface PlaceSearchProps extends PropsWithChildren {
  header: ReactNode;
  location: LocationDraft;
  /** Results near it rank first. */
  position: Coordinates | undefined;
  onChange(changes: LocationDraft): void;
  /** The way forward when nothing matches. Undefined while the map has no position to open at. */
  onOpenMap?(): void;
}

/** A full-screen address search. `children` are shown until the user types. */
export function PlaceSearch({
  header,
  location,
  position,
  onChange,
  onOpenMap,
  children,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const text = location.searchText ?? "";
  const search = usePlaceSearch(text, position);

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
          <PlaceResults
            search={search}
            onSelect={(place) => onChange(createPlaceSelection(place))}
            onOpenMap={onOpenMap}
          />
        ) : (
          <>
            {children}
            <SearchExamples />
          </>
        )}
      </ScrollView>
    </ListScreen>
  );
}
