import type { ReactElement } from "react";
import { IdentityRow } from "@/components/reviewer/identity-row";
import { Card } from "@/components/ui/card";
import type { UserSummary } from "@/lib/api/generated";
import { maskPhone } from "@/lib/input/phone";
import { navigateTo } from "@/lib/navigation/navigation";
import { formatUserName } from "@/lib/review/format";
import { AccountPills } from "./account-pills";

export function UserCard({ user }: { user: UserSummary }): ReactElement {
  return (
    <Card onPress={() => navigateTo({ name: "UserReview", params: { userId: user.id } })}>
      <IdentityRow
        variant="link"
        name={formatUserName(user)}
        subtitle={user.phone && maskPhone(user.phone)}
      >
        <AccountPills user={user} />
      </IdentityRow>
    </Card>
  );
}
