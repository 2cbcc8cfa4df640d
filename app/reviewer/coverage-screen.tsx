import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CityList } from "@/components/reviewer/coverage/city-list";
import { StateList } from "@/components/reviewer/coverage/state-list";
import { TabHeader } from "@/components/ui/header";
import { ListScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useCoverageStatesQuery } from "@/hooks/use-coverage";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useSearchText } from "@/hooks/use-search-text";
import { formatCityCounts } from "@/lib/review/coverage";

export function CoverageScreen(): ReactElement {
  const { t } = useTranslation();
  const { searchText, fieldProps } = useSearchText();
  const query = useCoverageStatesQuery();
  useRefetchOnFocus(query.refetch);

  return (
    <ListScreen
      header={
        <TabHeader
          title={t("reviewer.coverage.title")}
          subtitle={query.data && formatCityCounts(query.data)}
        />
      }
    >
      <SearchField label={t("application.searchCity")} {...fieldProps} />
      {searchText === "" ? <StateList query={query} /> : <CityList searchText={searchText} />}
    </ListScreen>
  );
}
