export type ActivityRoutes = {
  Activity: undefined;
  /** Offers, Tracking or Rate, whichever the status of the request calls for. */
  RequestProgress: { requestId: string };
  RequestDetail: { requestId: string };
  ReportProblem: { requestId: string };
};
