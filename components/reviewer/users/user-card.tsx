import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IdentityRow } from "@/components/reviewer/identity-row";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import type { UserSummary } from "@/lib/api/generated";
import { maskPhone } from "@/lib/input/phone";
import { navigateTo } from "@/lib/navigation/navigation";
import { formatRole, formatUserName } from "@/lib/review/format";

export function AccountStatusPill({ user }: { user: UserSummary }): ReactElement | null {
  const { t } = useTranslation();
  if (user.deletionRequestedAt !== null)
    return <Pill label={t("reviewer.users.deleted")} color="onSurfaceVariant" />;
  return user.suspensionReason === null ? null : (
    <Pill label={t("reviewer.users.suspended")} color="error" />
  );
}

export function UserCard({ user }: { user: UserSummary }): ReactElement {
  const role = formatRole(user.role);
  return (
    <Card onPress={() => navigateTo({ name: "UserReview", params: { userId: user.id } })}>
      <IdentityRow
        name={formatUserName(user)}
        subtitle={user.phone ? `${role} · ${maskPhone(user.phone)}` : role}
        pill={<AccountStatusPill user={user} />}
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" size={22} />}
      />
    </Card>
  );
}
