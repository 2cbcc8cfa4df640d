import type { location as source } from "../pt-br/location";

export const location: typeof source = {
  allow: "Allow location",
  turnOn: "Turn on GPS",
  access: {
    undetermined: {
      title: "Use your location",
      message: "GPS shows exactly where you are.",
    },
    denied: {
      title: "Location not allowed",
      message: "Pisca can't see where you are.",
    },
    blocked: {
      title: "Location is blocked",
      message: "Allow it in your phone's Settings.",
    },
    approximate: {
      title: "Location is approximate",
      message: "Turn on precise location in Settings.",
    },
    servicesDisabled: {
      title: "GPS is off",
      message: "Turn on your phone's location services.",
    },
  },
  noFix: {
    title: "No GPS signal",
    message: "Tunnels and garages block the signal. It usually returns under open sky.",
  },
  locating: "Finding your location…",
};
