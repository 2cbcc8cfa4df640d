import type { earnings as source } from "../pt-br/earnings";

export const earnings: typeof source = {
  title: "Earnings",
  periods: { today: "Today", week: "Week", month: "Month" },
  received: {
    today: "Received today",
    week: "Received this week",
    month: "Received this month",
  },
  last7Days: "{{amount}} in 7 days",
  chartTitles: { today: "Last 7 days", week: "By day of the week", month: "By day of the month" },
  bestDay: "Best day: {{amount}}",
  jobCount_zero: "No jobs",
  jobCount_one: "{{count}} job",
  jobCount_other: "{{count}} jobs",
  byMethod: "By payment method",
  jobsToday: "Jobs today",
  yourRating: "Your rating",
  unrated: "None yet",
  recentJobs: "Recent jobs",
  seeAll: "See all",
  allJobs: "All jobs",
  emptyTitle: "No jobs yet",
  emptyMessage: "The jobs you do appear here.",
  ratingsTitle: "Ratings",
};
