import type { request as source } from "../pt-br/request";

export const request: typeof source = {
  tab: "Request",
  home: {
    greeting: "Hi, {{name}}",
    availability: "Help 24 hours, every day",
    question: "What happened?",
    fixedPrice: "A fixed price before you hire.",
    directPayment: "You pay the professional directly.",
    noVehicle: "No vehicles yet",
    activeRequest: "Your request is in progress",
    viewOffers: "View offers",
    trackRequest: "Track request",
  },
  serviceHints: {
    tow: "Take the vehicle home or to a repair shop",
    tire: "Fit the spare",
    jump: "For a flat battery",
    fuel: "For an empty tank",
    locksmith: "Unlock the vehicle",
  },
  draft: {
    title: "Unfinished request",
    description: "{{service}} · your answers are saved",
    resume: "Continue request",
    discard: "Discard",
  },
  steps: {
    vehicle: {
      label: "Vehicle",
      title: "Which vehicle?",
    },
    pickup: {
      label: "Pick-up",
      title: "Where is the vehicle?",
    },
    dropoff: {
      label: "Drop-off",
      title: "Where to?",
    },
    details: {
      label: "Details",
      title: "Check and send",
    },
  },
  addVehicle: "Add another vehicle",
  pickup: {
    locate: "Use my location",
    searchInstead: "You can also search for the address.",
    covered: "Covered area",
    notCoveredHint: "Check that the pin is in the right spot.",
    emergencyNumbers: "Emergency numbers",
    confirm: "Confirm pick-up",
  },
  dropoff: {
    recent: "Recent drop-offs",
    movePin: "Tap the map or drag the pin to the drop-off.",
    confirm: "Confirm drop-off",
  },
  details: {
    changeVehicle: "Change vehicle",
    rollsQuestion: "Do the wheels roll freely?",
    rolls: "They roll",
    doesNotRoll: "They don't",
    wheelQuestion: "Which tire is flat?",
    answerMissing: "One question still needs an answer.",
    notes: "Notes (optional)",
    notesHint: "Only the professional you hire sees them.",
    notesExamples: {
      tow: "E.g. the garage is 2.20 m high",
      tire: "E.g. the wheel has a locking nut",
      jump: "E.g. I'm on level B2, space 14",
      fuel: "E.g. gasoline, ethanol or diesel",
      locksmith: "E.g. the key is in the trunk",
    },
    send: "Send request",
  },
};
