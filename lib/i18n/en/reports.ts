import type { reports as source } from "../pt-br/reports";

export const reports: typeof source = {
  title: "Report a problem",
  question: "What went wrong?",
  categories: {
    overcharge: "Charged more than the fixed price",
    no_show: "No-show",
    damage: "Damage to the vehicle",
    unsafe_conduct: "Unsafe conduct",
    other: "Another problem",
  },
  description: "Tell us the details",
  descriptionPlaceholder: "What happened, where and when",
  photos: "Photos",
  photosHint: "Optional, up to {{maximum}}",
  photo: "Photo {{number}}",
  privacyHint: "Only the Pisca team reads the report. The reply appears in the job's details.",
  submit: "Send report",
  sent: "Report sent. We'll look into it.",
  own: "Your reports",
  underReview: "Under review",
  reply: "Pisca's reply",
  outcomes: {
    resolved: "Resolved",
    dismissed: "Dismissed",
    job_closed: "Job closed",
    user_suspended: "Reported account suspended",
  },
};
