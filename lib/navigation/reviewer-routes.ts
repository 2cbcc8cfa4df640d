export type ReviewerRoutes = {
  Applications: undefined;
  Reports: undefined;
  Coverage: undefined;
  Users: undefined;
};
