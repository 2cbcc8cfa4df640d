import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  type CoverageCity,
  type CoverageInput,
  type CoverageState,
  listCoverageCities,
  type ListCoverageCitiesResponse,
  listCoverageStates,
  setCityCoverage,
  setStateCoverage,
} from "@/lib/api/generated";
import { PAGED_QUERY_OPTIONS } from "@/lib/api/query-options";
import { useLastResult } from "./use-last-result";

const COVERAGE_KEY = "coverage";
const STATES_KEY = [COVERAGE_KEY, "states"];
const CITIES_KEY = [COVERAGE_KEY, "cities"];

type CityPages = InfiniteData<ListCoverageCitiesResponse>;

export function useCoverageStatesQuery(): UseQueryResult<CoverageState[]> {
  return useQuery({
    queryKey: STATES_KEY,
    queryFn: async () => (await listCoverageStates()).data.items,
  });
}

export function useCoverageCitiesQuery(
  searchText: string,
  stateCode?: string,
): UseInfiniteQueryResult<CityPages> {
  const filter = { state: stateCode, query: searchText || undefined };
  const query = useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: [...CITIES_KEY, filter],
    queryFn: async ({ pageParam, signal }) =>
      (await listCoverageCities({ query: { ...filter, cursor: pageParam }, signal })).data,
  });
  return useLastResult(query);
}

function replaceCity(data: CityPages, city: CoverageCity): CityPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.ibgeCode === city.ibgeCode ? city : item)),
  }));
  return { ...data, pages };
}

export function useCityCoverageMutation(
  ibgeCode: string,
): UseMutationResult<CoverageCity, Error, CoverageInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await setCityCoverage({ path: { ibgeCode }, body })).data,
    onSuccess(city) {
      // A refetch would load every page that the reviewer has scrolled through again.
      queryClient.setQueriesData<CityPages>(
        { queryKey: CITIES_KEY },
        (data) => data && replaceCity(data, city),
      );
      // A page that is loading now would restore the earlier pages as they were.
      void queryClient.invalidateQueries({ queryKey: CITIES_KEY, fetchStatus: "fetching" });
      void queryClient.invalidateQueries({ queryKey: STATES_KEY });
    },
  });
}

export function useStateCoverageMutation(
  stateCode: string,
): UseMutationResult<CoverageState, Error, CoverageInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await setStateCoverage({ path: { state: stateCode }, body })).data,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [COVERAGE_KEY] }),
  });
}
