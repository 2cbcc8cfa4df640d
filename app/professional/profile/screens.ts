import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { ApplicationScreen } from "./application-screen";
import { InstantQuotesScreen } from "./instant-quotes-screen";
import { PaymentMethodsScreen } from "./payment-methods-screen";
import { PricingScreen } from "./pricing-screen";
import { ProfilePreviewScreen } from "./profile-preview-screen";
import { ProfileScreen } from "./profile-screen";
import { ServicePriceScreen } from "./service-price-screen";

export const profileScreens: ScreenDefinition[] = [
  {
    name: "Profile",
    component: ProfileScreen,
    tab: { labelKey: "profile.title", icon: "badge-account-horizontal" },
  },
  { name: "ProfilePreview", component: ProfilePreviewScreen },
  { name: "Application", component: ApplicationScreen },
  { name: "Pricing", component: PricingScreen },
  { name: "ServicePrice", component: ServicePriceScreen },
  { name: "PaymentMethods", component: PaymentMethodsScreen },
  { name: "InstantQuotes", component: InstantQuotesScreen },
];
