import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type City, searchCities } from "@/lib/api/generated";

export function useCitySearchQuery(searchText: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ["cities", searchText],
    queryFn: async ({ signal }) =>
      (await searchCities({ query: { query: searchText }, signal })).data.items,
    placeholderData: keepPreviousData,
  });
}
