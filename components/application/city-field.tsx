import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { FieldError } from "@/components/ui/field-error";
import { MenuGroup, MenuRow } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { QueryView } from "@/components/ui/query-view";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCitySearchQuery } from "@/hooks/use-cities";
import { useSearchText } from "@/hooks/use-search-text";
import type { City } from "@/lib/api/generated";
import { formatCity } from "@/lib/application/format";

function CityResults({
  searchText,
  onSelect,
}: {
  searchText: string;
  onSelect(city: City): void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useCitySearchQuery(searchText);
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(cities) =>
        cities.length === 0 ? (
          <EmptyState
            picture="map-search"
            title={t("application.noCities")}
            message={t("application.checkSpelling")}
          />
        ) : (
          <MenuGroup>
            {cities.map((city) => (
              <MenuRow
                key={city.ibgeCode}
                icon="map-marker"
                color="info"
                label={formatCity(city)}
                onPress={() => onSelect(city)}
              />
            ))}
          </MenuGroup>
        )
      }
    </QueryView>
  );
}

interface CityFieldProps {
  value: City | null;
  onChange(city: City): void;
  errorCode?: string;
}

export function CityField({ value, onChange, errorCode }: CityFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { searchText, fieldProps } = useSearchText();

  function selectCity(city: City): void {
    onChange(city);
    setIsSheetOpen(false);
  }

  return (
    <View className="gap-1.5">
      <Text variant="smallStrong">{t("application.baseCity")}</Text>
      <MenuGroup>
        <MenuRow
          icon="map-marker"
          color="info"
          label={value ? formatCity(value) : t("application.chooseCity")}
          onPress={() => setIsSheetOpen(true)}
        />
      </MenuGroup>
      <FieldError code={errorCode} />
      {value?.isActive === false && (
        <Notice tone="warning" message={t("application.cityNotCovered")} />
      )}
      <Sheet
        isVisible={isSheetOpen}
        title={t("application.baseCity")}
        onClose={() => setIsSheetOpen(false)}
      >
        <SearchField label={t("application.searchCity")} autoFocus {...fieldProps} />
        <View className="min-h-56 gap-3">
          {searchText === "" ? (
            <Text color="onSurfaceVariant">{t("application.searchCityHint")}</Text>
          ) : (
            <CityResults searchText={searchText} onSelect={selectCity} />
          )}
        </View>
      </Sheet>
    </View>
  );
}
