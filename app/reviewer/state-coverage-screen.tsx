import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { CityList } from "@/components/reviewer/coverage/city-list";
import { WholeStateCard } from "@/components/reviewer/coverage/whole-state-card";
import { Header } from "@/components/ui/header";
import { ListScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { useCoverageStatesQuery } from "@/hooks/use-coverage";
import { useSearchText } from "@/hooks/use-search-text";

export function StateCoverageScreen({ stateCode }: ScreenProps<"StateCoverage">): ReactElement {
  const { t } = useTranslation();
  const { searchText, fieldProps } = useSearchText();
  const state = useCoverageStatesQuery().data?.find((item) => item.state === stateCode);

  return (
    <ListScreen header={<Header title={state?.name ?? stateCode} />}>
      <SearchField label={t("application.searchCity")} {...fieldProps} />
      <CityList
        searchText={searchText}
        stateCode={stateCode}
        header={state && searchText === "" ? <WholeStateCard state={state} /> : undefined}
      />
    </ListScreen>
  );
}
