import type { Service } from "@/lib/api/generated";

export type ProfileRoutes = {
  Profile: undefined;
  ProfilePreview: undefined;
  Application: undefined;
  Pricing: undefined;
  ServicePrice: { service: Service };
  PaymentMethods: undefined;
  InstantQuotes: undefined;
};
