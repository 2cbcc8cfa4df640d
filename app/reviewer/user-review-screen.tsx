import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { RecordSkeleton } from "@/components/reviewer/record-skeleton";
import { SuspensionButton } from "@/components/reviewer/users/suspension-button";
import { UserRecord } from "@/components/reviewer/users/user-record";
import { Header } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { useUserDetailQuery } from "@/hooks/use-review-users";
import { useCurrentUser } from "@/hooks/use-session";
import { getSuspensionAction } from "@/lib/review/suspension";

export function UserReviewScreen({ userId }: ScreenProps<"UserReview">): ReactElement {
  const { t } = useTranslation();
  const query = useUserDetailQuery(userId);
  const isOwnAccount = useCurrentUser().id === userId;
  const action = query.data && getSuspensionAction(query.data.user);
  return (
    <Screen
      header={<Header title={t("reviewer.users.detailTitle")} />}
      footer={action && !isOwnAccount && <SuspensionButton userId={userId} action={action} />}
    >
      <QueryView query={query} skeleton={<RecordSkeleton />}>
        {(detail) => <UserRecord detail={detail} />}
      </QueryView>
    </Screen>
  );
}
