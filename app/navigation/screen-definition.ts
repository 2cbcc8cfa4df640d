import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";
import type { IconName } from "@/constants/icons";
import type { RouteName, Routes } from "@/lib/navigation/navigation";

/** A screen receives its route's parameters as props. */
export type ScreenProps<Name extends RouteName> = Routes[Name] extends undefined
  ? object
  : NonNullable<Routes[Name]>;

export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Without it the screen is a flow step: it hides the tab bar and is mounted only while focused. */
    tab?: { labelKey: ParseKeys; icon: IconName };
    /** Keeps a flow step mounted, so that a list still has its scroll position after Back. */
    staysMounted?: boolean;
  };
}[RouteName];
