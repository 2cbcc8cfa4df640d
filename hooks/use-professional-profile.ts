import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  type ApplicationInput,
  getProfessionalProfile,
  type PricesInput,
  type ProfessionalProfile,
  type ProfessionalSettingsInput,
  savePrices,
  saveProfessionalSettings,
  submitApplication,
} from "@/lib/api/generated";
import { PERSISTED_QUERY_OPTIONS } from "@/lib/api/query-options";
import { availabilityQuery } from "./use-presence";

const PROFILE_KEY = ["professional-profile"];

type ProfileMutation<Body> = UseMutationResult<ProfessionalProfile, Error, Body>;

/** The data is null until the professional has applied. */
export function useProfessionalProfileQuery(): UseQueryResult<ProfessionalProfile | null> {
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: async () => (await getProfessionalProfile()).data.profile,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

function useProfileMutation<Body>(
  sendChange: (options: { body: Body }) => Promise<{ data: ProfessionalProfile }>,
): ProfileMutation<Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await sendChange({ body })).data,
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
      // The server takes a professional who returns to review offline, and sends no event for it.
      if (profile.status === "pending") void queryClient.invalidateQueries(availabilityQuery);
    },
  });
}

export function useSubmitApplicationMutation(): ProfileMutation<ApplicationInput> {
  return useProfileMutation<ApplicationInput>(submitApplication<true>);
}

export function useSavePricesMutation(): ProfileMutation<PricesInput> {
  return useProfileMutation<PricesInput>(savePrices<true>);
}

export function useSaveSettingsMutation(): ProfileMutation<ProfessionalSettingsInput> {
  return useProfileMutation<ProfessionalSettingsInput>(saveProfessionalSettings<true>);
}
