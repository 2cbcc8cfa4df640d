import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { getPresence, type PresenceInput, savePresence } from "@/lib/api/generated";
import { PERSISTED_QUERY_OPTIONS } from "@/lib/api/query-options";

export const availabilityQuery = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ["presence"],
  queryFn: async () => (await getPresence()).data.isOnline,
});

/** Whether the professional's online toggle is on. `useIsOnline` is about the device's network. */
export function useIsAvailable(): boolean {
  return useQuery(availabilityQuery).data ?? false;
}

export function useSavePresenceMutation(): UseMutationResult<boolean, Error, PresenceInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await savePresence({ body })).data.isOnline,
    async onSuccess(isAvailable) {
      await queryClient.cancelQueries(availabilityQuery);
      queryClient.setQueryData(availabilityQuery.queryKey, isAvailable);
    },
    // The server may have applied a call whose response was lost.
    onError: () => void queryClient.invalidateQueries(availabilityQuery),
  });
}

/** Does nothing unless the user is a professional who is online, so any role may call it. */
export function useGoOfflineMutation(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const isAvailable = queryClient.getQueryData(availabilityQuery.queryKey);
      if (isAvailable) await savePresence({ body: { isOnline: false } });
    },
  });
}
