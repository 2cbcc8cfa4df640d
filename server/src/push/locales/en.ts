import type { PushTexts } from "./pt-br";

export const EN_PUSH_TEXTS: PushTexts = {
  incoming_request: { title: "New request near you", body: "Answer within 1 minute." },
  instant_quote_sent: { title: "Instant quote sent", body: "Tap to see or withdraw it." },
  first_offer: { title: "Your first offer is in", body: "Tap to see it and hire." },
  hired: { title: "You were hired", body: "Tap to see the address." },
  status_changed: {
    searching: { title: "The professional cancelled", body: "We're already looking for another." },
    en_route: { title: "Help is on the way", body: "Follow the professional on the map." },
    arrived: {
      title: "The professional has arrived",
      body: "Check the plate before you walk over.",
    },
    in_service: { title: "Work has started", body: "The agreed price does not change." },
    completed: { title: "Job completed", body: "Tell us how it went." },
    expired: { title: "The search has ended", body: "Retry or widen the radius." },
  },
  cancelled: {
    driver: { title: "Job cancelled", body: "The driver cancelled the request." },
    professional: { title: "Job cancelled", body: "The professional closed the job." },
    reviewer: { title: "Job closed", body: "The Pisca team closed the job." },
  },
  review_decision: {
    approved: { title: "Application approved", body: "Check your prices and go online." },
    rejected: { title: "Application not approved", body: "See why, fix it and send it again." },
    suspended: { title: "Account suspended", body: "Open Pisca to see why." },
    reinstated: { title: "Account reinstated", body: "You can use Pisca again." },
  },
  report_outcome: { title: "We reviewed your report", body: "Tap to see the outcome." },
};
