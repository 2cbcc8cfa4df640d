export type JobRoutes = {
  Jobs: undefined;
  /** Without a requestId, it shows the oldest request that awaits an answer. */
  IncomingRequest: { requestId?: string } | undefined;
  ActiveJob: undefined;
  JobDetail: { requestId: string };
  Earnings: undefined;
  RatingsReceived: undefined;
};
