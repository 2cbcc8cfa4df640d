import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";
import type { AccountRoutes } from "./account-routes";
import type { ActivityRoutes } from "./activity-routes";
import type { JobRoutes } from "./job-routes";
import type { ProfileRoutes } from "./profile-routes";
import type { RequestRoutes } from "./request-routes";
import type { ReviewerRoutes } from "./reviewer-routes";

export type Routes = AccountRoutes &
  ActivityRoutes &
  JobRoutes &
  ProfileRoutes &
  RequestRoutes &
  ReviewerRoutes;
export type RouteName = keyof Routes;

/** A route name with the parameters that it takes. */
export type Destination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[RouteName];

export const navigationRef = createNavigationContainerRef<Routes>();

export function navigateTo({ name, params }: Destination): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/**
 * Replaces the history with `destinations` and shows the last one, so that Back never enters a
 * finished flow. The first destination is a visible tab.
 */
export function resetHistory(...destinations: Destination[]): void {
  const state = {
    index: destinations.length - 1,
    routes: destinations.map((destination) => ({ ...destination, key: destination.name })),
    history: destinations.map(({ name }) => ({ type: "route", key: name })),
  };
  navigationRef.dispatch(CommonActions.reset(state));
}
