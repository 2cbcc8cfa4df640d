import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { useCurrentUser } from "@/hooks/use-session";
import { navigateTo } from "@/lib/navigation/navigation";

/** Replaces a home screen's content while the user is suspended. */
export function SuspensionNotice(): ReactElement {
  const { t } = useTranslation();
  const { suspensionReason } = useCurrentUser();
  return (
    <EmptyState
      picture="account-lock"
      color="error"
      title={t("account.suspension.title")}
      message={t("account.suspension.reason", { reason: suspensionReason })}
      action={{
        label: t("account.suspension.readTerms"),
        variant: "secondary",
        onPress: () => navigateTo({ name: "Article", params: { article: "terms" } }),
      }}
    />
  );
}
