import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { getErrorCode } from "@/lib/api/errors";
import { sendVerificationCode, signIn, signOut } from "@/lib/api/generated";
import { getLocale } from "@/lib/i18n/i18n";
import { getServerTime } from "@/lib/server-clock";
import { useSession } from "./use-session";
import { useStoredState } from "./use-stored-value";

/** A code that was sent and not yet entered. It survives a restart while the user reads the SMS. */
export interface PendingCode {
  phone: string;
  sentAt: number;
}

export function usePendingCode(): ReturnType<typeof useStoredState<PendingCode>> {
  return useStoredState<PendingCode>("pending-code");
}

export function useSendCodeMutation(): UseMutationResult<void, Error, string> {
  const [, setPendingCode] = usePendingCode();
  return useMutation({
    async mutationFn(phone) {
      try {
        await sendVerificationCode({ body: { phone, locale: getLocale() } });
      } catch (error) {
        // The code of a few seconds ago is still valid, so the user can go on to enter it.
        if (getErrorCode(error) !== "code_resend_too_soon") throw error;
      }
      setPendingCode({ phone, sentAt: getServerTime() });
    },
  });
}

export function useSignInMutation(): UseMutationResult<
  void,
  Error,
  { phone: string; code: string }
> {
  const startSession = useSession((state) => state.startSession);
  return useMutation({
    async mutationFn(credentials) {
      const { data: session } = await signIn({ body: { ...credentials, locale: getLocale() } });
      await startSession(session);
    },
  });
}

/** Signs this device out even when the server cannot be reached. */
export function useSignOutMutation(): UseMutationResult<unknown, Error, void> {
  const revokeSession = useSession((state) => state.revokeSession);
  return useMutation({
    mutationFn: () => revokeSession("signedOut", () => Promise.allSettled([signOut()])),
  });
}
