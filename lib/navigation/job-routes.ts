export type JobRoutes = {
  Jobs: undefined;
  IncomingRequest: undefined;
  ActiveJob: undefined;
  JobDetail: { requestId: string };
  Earnings: undefined;
  RatingsReceived: undefined;
};
