import type { ReactElement } from "react";
import { ApplicationStatusView } from "@/components/application/application-status-view";
import { Header } from "@/components/ui/header";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useProfessionalProfileQuery } from "@/hooks/use-professional-profile";
import type { ProfessionalProfile } from "@/lib/api/generated";

interface ProfileLoaderProps {
  title: string;
  /** Returns the screen, or null where it needs a profile and there is none. */
  children(profile: ProfessionalProfile | null): ReactElement | null;
}

/** Shows a screen that edits the profile once that is loaded, unless the professional is suspended. */
export function ProfileLoader({ title, children }: ProfileLoaderProps): ReactElement {
  const query = useProfessionalProfileQuery();
  const { data: profile } = query;
  const screen =
    profile !== undefined && profile?.status !== "suspended" ? children(profile) : null;
  return (
    screen ?? (
      <Screen header={<Header title={title} />}>
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {(loadedProfile) => <ApplicationStatusView profile={loadedProfile} />}
        </QueryView>
      </Screen>
    )
  );
}
