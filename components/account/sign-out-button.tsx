import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useSignOutMutation } from "@/hooks/use-auth";
import { useGoOfflineMutation } from "@/hooks/use-presence";
import { useStatusQueue } from "@/hooks/use-status-queue";

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  const goOffline = useGoOfflineMutation();
  const hasUnsentChanges = useStatusQueue().changes.length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  // Going offline closes the open offers, so that no driver hires someone who has signed out.
  function confirmSignOut(): void {
    goOffline.mutate(undefined, { onSettled: () => signOut.mutate() });
  }

  return (
    <>
      <Button
        label={t("account.signOut.action")}
        icon="logout"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("account.signOut.title")}
        message={t(hasUnsentChanges ? "account.signOut.unsentTaps" : "account.signOut.message")}
        confirmLabel={t("account.signOut.confirm")}
        isBusy={goOffline.isPending || signOut.isPending}
        onConfirm={confirmSignOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
