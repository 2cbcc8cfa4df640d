import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type City, searchCities } from "@/lib/api/generated";
import { useLastResult } from "./use-last-result";

export function useCitySearchQuery(searchText: string): UseQueryResult<City[]> {
  const query = useQuery({
    queryKey: ["cities", searchText],
    queryFn: async ({ signal }) =>
      (await searchCities({ query: { query: searchText }, signal })).data.items,
  });
  return useLastResult(query);
}
