import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { MINUTE_MS } from "@/constants/time";
import { getErrorCode } from "@/lib/api/errors";
import { deleteAccount, exportUserData } from "@/lib/api/generated";
import { useServices } from "./use-runtime";
import { useSession } from "./use-session";

// A professional's export holds a month of positions, which takes longer than an ordinary call.
const EXPORT_TIMEOUT_MS = MINUTE_MS;

export function useExportDataMutation(): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const { data } = await exportUserData({ timeout: EXPORT_TIMEOUT_MS });
      await sharing.shareJsonFile("pisca.json", JSON.stringify(data, null, 2));
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const revokeSession = useSession((state) => state.revokeSession);
  const endSession = useSession((state) => state.endSession);
  return useMutation({
    mutationFn: () => revokeSession("deleted", () => deleteAccount()),
    async onError(error) {
      // An attempt whose response was lost may have deleted the account, so the device is erased too.
      if (getErrorCode(error) === "unauthenticated") await endSession("signedOut");
    },
  });
}
