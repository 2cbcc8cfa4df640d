export type ProfileRoutes = {
  Profile: undefined;
  Application: undefined;
  Pricing: undefined;
};
