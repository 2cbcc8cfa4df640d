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
  search: {
    label: "Search address or highway",
    hint: "Try a street and number, a CEP, a highway and km (BR-116 km 230), coordinates or a map link.",
    emptyTitle: "No places found",
    emptyMessage: "Search for the district or city, then adjust the pin on the map.",
  },
  lookup: {
    lastResult: "Showing the last result",
    slow: "The connection is slow.",
  },
  unnamedPin: "Point on the map",
  detail: "Number, km or landmark",
  pinHint: "To adjust it, tap the map or drag the pin.",
  approximatePin: {
    title: "This point is approximate",
    message: "Tap the map or drag the pin to the exact spot.",
    question: "Is the pin in the right spot?",
    consequence: "The professional drives to the pin, and the fixed price depends on it.",
    confirm: "Yes, it's here",
    adjust: "Adjust the pin",
  },
};
