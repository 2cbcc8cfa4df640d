import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { SwitchRow } from "@/components/ui/switch-row";
import { useCityCoverageMutation, useCoverageCitiesQuery } from "@/hooks/use-coverage";
import type { CoverageCity } from "@/lib/api/generated";
import { formatCity } from "@/lib/application/format";
import { formatActionAuthor } from "@/lib/review/format";

function CityRow({ city }: { city: CoverageCity }): ReactElement {
  const { t } = useTranslation();
  const mutation = useCityCoverageMutation(city.ibgeCode);
  const { latestAction } = city;
  return (
    <View className="gap-2 rounded-card border border-outline bg-surface px-4 py-2">
      <SwitchRow
        label={formatCity(city)}
        description={
          latestAction
            ? `${t(`reviewer.actions.${latestAction.kind}`)} · ${formatActionAuthor(latestAction)}`
            : undefined
        }
        isOn={city.isActive}
        isBusy={mutation.isPending}
        onChange={(isActive) => mutation.mutate({ isActive })}
      />
      <ErrorNotice error={mutation.error} />
    </View>
  );
}

interface CityListProps {
  searchText: string;
  /** Without it the list covers every state. */
  stateCode?: string;
  header?: ReactElement;
}

export function CityList({ searchText, stateCode, header }: CityListProps): ReactElement {
  const { t } = useTranslation();
  const query = useCoverageCitiesQuery(searchText, stateCode);
  return (
    <PagedList
      query={query}
      header={header}
      getKey={(city) => city.ibgeCode}
      // The key keeps a recycled row from showing another city's pending change or error.
      renderItem={(city) => <CityRow key={city.ibgeCode} city={city} />}
      emptyState={
        <EmptyState
          picture="map-search"
          title={t("application.noCities")}
          message={t("application.checkSpelling")}
        />
      }
    />
  );
}
