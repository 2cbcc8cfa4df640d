import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Portal } from "react-native-paper";
import { accountScreens } from "@/app/account/screens";
import { setupScreens, signInScreens } from "@/app/auth/screens";
import { RequestSync } from "@/app/driver/activity/request-sync";
import { activityScreens } from "@/app/driver/activity/screens";
import { requestScreens } from "@/app/driver/request/screens";
import { vehicleScreens } from "@/app/driver/vehicles/screens";
import { JobSync } from "@/app/professional/jobs/job-sync";
import { jobScreens } from "@/app/professional/jobs/screens";
import { profileScreens } from "@/app/professional/profile/screens";
import { reportScreens } from "@/app/reports/screens";
import { reviewerScreens } from "@/app/reviewer/screens";
import { useSession } from "@/hooks/use-session";
import { navigationRef } from "@/lib/navigation/navigation";
import { SessionSync } from "./session-sync";
import { TabNavigator } from "./tab-navigator";

const SCREENS_BY_AREA = {
  signIn: signInScreens,
  setup: setupScreens,
  driver: [
    ...requestScreens,
    ...activityScreens,
    ...vehicleScreens,
    ...accountScreens,
    ...reportScreens,
  ],
  professional: [...jobScreens, ...profileScreens, ...accountScreens, ...reportScreens],
  reviewer: [...reviewerScreens, ...accountScreens],
};

export function RootNavigator(): ReactElement {
  const scope = useSession((state) => state.scope);
  const area = useSession(({ session }) => (session ? (session.user.role ?? "setup") : "signIn"));

  return (
    <QueryClientProvider key={scope.id} client={scope.queryClient}>
      <NavigationContainer key={area} ref={navigationRef} documentTitle={{ enabled: false }}>
        {/* Dialogs and sheets render in this host, so that they reach the providers above. */}
        <Portal.Host>
          <TabNavigator screens={SCREENS_BY_AREA[area]} />
          {area !== "signIn" && <SessionSync />}
          {area === "driver" && <RequestSync />}
          {area === "professional" && <JobSync />}
        </Portal.Host>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
