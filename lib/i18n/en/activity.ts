import type { activity as source } from "../pt-br/activity";

export const activity: typeof source = {
  title: "Activity",
  subtitle: "Your requests, newest first.",
  empty: "No requests yet",
  emptyHint: "When you ask for help, it shows up here.",
  requestHelp: "Request help",
  rate: "Rate",
  detailTitle: "Request details",
  follow: "Follow request",
  statusChanged: "Your request: {{status}}",
  fixedPrice: "Fixed price",
  noPayment: "No payment recorded",
  paidWith: {
    cash: "Paid in cash",
    debit: "Paid by debit card",
    credit: "Paid by credit card",
    pix: "Paid by Pix",
  },
  timeline: "Timeline",
  reason: "Reason: {{reason}}",
  events: {
    searching: "Search started",
    restarted: "The professional cancelled and the search restarted",
    hired: "Offer hired",
    en_route: "Professional on the way",
    arrived: "Arrived at the pick-up",
    in_service: "Job started",
    completed: "Job completed",
    expired: "The search ended with no hire",
  },
  cancelledBy: {
    driver: "Cancelled by the driver",
    professional: "Closed by the professional",
    reviewer: "Closed by the Pisca team",
    system: "Cancelled automatically",
  },
};
