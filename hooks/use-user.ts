import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  changePhone,
  getCurrentUser,
  type ProfileInput,
  saveLocale,
  saveProfile,
  type User,
} from "@/lib/api/generated";
import { getLocale } from "@/lib/i18n/i18n";
import { useSession } from "./use-session";

const USER_KEY = "user";

/** Also saves the app's language, in which the server writes SMS and push messages. */
async function fetchUser(): Promise<User> {
  const { data: user } = await getCurrentUser();
  return user.locale === getLocale()
    ? user
    : (await saveLocale({ body: { locale: getLocale() } })).data;
}

/** Keeps the session's copy of the user equal to the server's. */
export function useUserSync(): void {
  const { i18n } = useTranslation();
  const updateUser = useSession((state) => state.updateUser);
  const { data: user } = useQuery({
    queryKey: [USER_KEY, i18n.language],
    queryFn: fetchUser,
    gcTime: 0,
  });

  useEffect(() => {
    if (user) void updateUser(user);
  }, [user, updateUser]);
}

interface UserMutationOptions {
  /** Runs even when the saved user unmounts the calling screen, as a first role does. */
  onSaved(): void;
}

function useUserMutation<Body>(
  save: (options: { body: Body }) => Promise<{ data: User }>,
  { onSaved }: UserMutationOptions,
): UseMutationResult<User, Error, Body> {
  const queryClient = useQueryClient();
  const updateUser = useSession((state) => state.updateUser);
  return useMutation({
    mutationFn: async (body) => (await save({ body })).data,
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: [USER_KEY] });
      queryClient.setQueriesData({ queryKey: [USER_KEY] }, user);
      onSaved();
      await updateUser(user);
    },
  });
}

export function useSaveProfileMutation(
  options: UserMutationOptions,
): UseMutationResult<User, Error, ProfileInput> {
  return useUserMutation<ProfileInput>(saveProfile<true>, options);
}

export function useChangePhoneMutation(
  options: UserMutationOptions,
): UseMutationResult<User, Error, { phone: string; code: string }> {
  return useUserMutation<{ phone: string; code: string }>(changePhone<true>, options);
}
