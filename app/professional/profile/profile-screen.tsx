import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicationStatusView } from "@/components/application/application-status-view";
import { ProfileCard } from "@/components/profile/profile-card";
import { ProfileMenu } from "@/components/profile/profile-menu";
import { TabHeader } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useProfessionalProfileQuery } from "@/hooks/use-professional-profile";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { isReadyToWork } from "@/lib/application/status";

function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="h-6 w-2/3" />
      <SkeletonBlock className="h-4 w-1/2" />
      <SkeletonBlock className="mt-6 h-56" />
    </Skeleton>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProfessionalProfileQuery();
  useRefetchOnFocus(query.refetch);

  return (
    <Screen header={<TabHeader title={t("profile.title")} />}>
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <>
            <ApplicationStatusView profile={profile} />
            {profile && isReadyToWork(profile) && <ProfileCard profile={profile} />}
            {profile && profile.status !== "suspended" && <ProfileMenu profile={profile} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
