export type ReviewerRoutes = {
  Applications: undefined;
  ApplicationReview: { professionalId: string };
  Reports: undefined;
  ReportReview: { reportId: string };
  ReportResolution: { reportId: string };
  Coverage: undefined;
  StateCoverage: { stateCode: string };
  Users: undefined;
  UserReview: { userId: string };
};
