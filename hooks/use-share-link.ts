import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createShareLink, getShareLink, revokeShareLink } from "@/lib/api/generated";

const SHARE_LINK_KEY = "share-link";

/** The URL of the job's public page, or null while there is none. */
export function useShareLinkQuery(id: string): UseQueryResult<string | null> {
  return useQuery({
    queryKey: [SHARE_LINK_KEY, id],
    queryFn: async () => (await getShareLink({ path: { id } })).data.url,
  });
}

function useShareLinkMutation<Url>(
  id: string,
  mutationFn: () => Promise<Url>,
): UseMutationResult<Url, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(url) {
      await queryClient.cancelQueries({ queryKey: [SHARE_LINK_KEY, id] });
      queryClient.setQueryData([SHARE_LINK_KEY, id], url);
    },
  });
}

export function useCreateShareLinkMutation(id: string): UseMutationResult<string, Error, void> {
  return useShareLinkMutation(id, async () => (await createShareLink({ path: { id } })).data.url);
}

export function useRevokeShareLinkMutation(id: string): UseMutationResult<null, Error, void> {
  return useShareLinkMutation(id, async () => {
    await revokeShareLink({ path: { id } });
    return null;
  });
}
