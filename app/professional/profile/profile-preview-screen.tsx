import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PublicProfileView } from "@/components/offers/public-profile-view";
import { ProfileLoader } from "@/components/profile/profile-loader";
import { Header } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";

export function ProfilePreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t("profile.preview.title");
  return (
    <ProfileLoader title={title}>
      {(profile) =>
        profile && (
          <Screen header={<Header title={title} />}>
            {profile.status !== "approved" && (
              <Notice tone="info" message={t("profile.preview.notVisibleYet")} />
            )}
            <PublicProfileView profile={profile} />
          </Screen>
        )
      }
    </ProfileLoader>
  );
}
