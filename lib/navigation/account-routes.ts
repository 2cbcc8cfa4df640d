export type AccountRoutes = {
  SignIn: undefined;
  ChooseRole: undefined;
  ProfileSetup: { role: "driver" | "professional" };
  Account: undefined;
  PersonalData: undefined;
  ChangePhone: undefined;
  Notifications: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  Article: { article: "help" | "terms" | "privacy" | "credits" };
};
