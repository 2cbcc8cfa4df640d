import type { tracking as source } from "../pt-br/tracking";

export const tracking: typeof source = {
  arrivesIn: "Arrives in {{minutes}} min",
  dropoffIn: "Drop-off in {{minutes}} min",
  arrived: "At your vehicle",
  positionAge: "Position updated {{age}}",
  noPosition: "Waiting for the position",
  checkPlate: "Check the plate before the job starts.",
  recenter: "Recentre the map",
  copyPix: "Copy Pix code",
  pixCopied: "Code copied. When the job is done, paste it under Pix in your bank's app.",
  details: "Details",
  share: {
    action: "Share",
    message: "Follow my roadside help on Pisca: {{url}}",
    active: "Anyone with the link can follow this job.",
    revoke: "Turn off link",
    revoked: "Link turned off",
  },
  cancel: {
    action: "Cancel request",
    title: "Cancel the request?",
    searchingMessage: "The search ends and the offers close. Cancelling is free.",
    hiredMessage: "We'll tell the professional not to come. Cancelling is free.",
    confirm: "Yes, cancel",
    dismiss: "Keep request",
  },
  close: {
    hint: "This job has been stalled for a long time. If it won't go on, you can close it.",
    action: "Close stalled job",
    title: "Close job",
    message:
      "The job ends as cancelled, with no payment recorded. The other person sees the reason.",
    reason: "Reason",
    confirm: "Close now",
  },
  ended: {
    cancelled: "Request cancelled",
    hint: "Pisca charges nothing. If you still need help, send a new request.",
    details: "See details",
    goHome: "Back to start",
  },
};
