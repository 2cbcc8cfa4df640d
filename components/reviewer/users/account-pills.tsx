import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/pill";
import type { UserSummary } from "@/lib/api/generated";

const ROLE_COLORS = {
  driver: "info",
  professional: "primaryText",
  reviewer: "tertiary",
  none: "onSurfaceVariant",
} as const;

export function AccountPills({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const role = user.role ?? "none";
  return (
    <>
      <Pill label={t(`reviewer.roles.${role}`)} color={ROLE_COLORS[role]} />
      {user.suspensionReason !== null && (
        <Pill label={t("reviewer.users.suspended")} icon="lock" color="error" />
      )}
      {user.deletionRequestedAt !== null && user.name !== null && (
        <Pill label={t("reviewer.users.deleted")} color="onSurfaceVariant" />
      )}
    </>
  );
}
