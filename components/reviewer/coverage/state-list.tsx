import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { QueryView } from "@/components/ui/query-view";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import type { CoverageState } from "@/lib/api/generated";
import { navigateTo } from "@/lib/navigation/navigation";
import { formatCityCounts, sortCoveredStatesFirst } from "@/lib/review/coverage";
import { CoverageMeter } from "./coverage-meter";

function StateCard({ state }: { state: CoverageState }): ReactElement {
  const { getTint } = useTheme();
  const color = state.activeCityCount > 0 ? "success" : "onSurfaceVariant";
  return (
    <Card
      onPress={() => navigateTo({ name: "StateCoverage", params: { stateCode: state.state } })}
      className="flex-row items-center gap-3"
    >
      <View
        aria-hidden
        className="h-11 w-11 items-center justify-center rounded-xl"
        style={{ backgroundColor: getTint(color) }}
      >
        <Text variant="bodyStrong" color={color} isCompact>
          {state.state}
        </Text>
      </View>
      <View className="flex-1 gap-1.5">
        <View>
          <Text variant="bodyStrong">{state.name}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {formatCityCounts([state])}
          </Text>
        </View>
        <CoverageMeter state={state} />
      </View>
      <Icon name="chevron-right" color="onSurfaceVariant" size={22} />
    </Card>
  );
}

export function StateList({ query }: { query: UseQueryResult<CoverageState[]> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow gap-3 pb-4"
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={6} />}>
        {(states) =>
          sortCoveredStatesFirst(states).map((state) => (
            <StateCard key={state.state} state={state} />
          ))
        }
      </QueryView>
    </ScrollView>
  );
}
