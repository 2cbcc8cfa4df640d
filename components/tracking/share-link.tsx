import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/hooks/use-runtime";
import {
  useCreateShareLinkMutation,
  useRevokeShareLinkMutation,
  useShareLinkQuery,
} from "@/hooks/use-share-link";
import { useToast } from "@/hooks/use-toast";
import { translateError } from "@/lib/i18n/error-messages";

export function ShareButton({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();
  const createLink = useCreateShareLinkMutation(requestId);

  function shareLink(): void {
    createLink.mutate(undefined, {
      onSuccess: (url) => sharing.shareText(t("tracking.share.message", { url })),
      onError: (error) => showToast(translateError(error)),
    });
  }

  return (
    <Button
      label={t("tracking.share.action")}
      icon="share-variant"
      variant="secondary"
      isBusy={createLink.isPending}
      onPress={shareLink}
      className="grow"
    />
  );
}

/** Offers to revoke the link, and shows nothing while there is none. */
export function ShareLinkNotice({ requestId }: { requestId: string }): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const { data: url } = useShareLinkQuery(requestId);
  const revokeLink = useRevokeShareLinkMutation(requestId);
  if (!url) return null;

  function stopSharing(): void {
    revokeLink.mutate(undefined, {
      onSuccess: () => showToast(t("tracking.share.revoked")),
      onError: (error) => showToast(translateError(error)),
    });
  }

  return (
    <Notice
      tone="success"
      icon="link-variant"
      message={t("tracking.share.active")}
      action={{ label: t("tracking.share.revoke"), onPress: stopSharing }}
    />
  );
}
