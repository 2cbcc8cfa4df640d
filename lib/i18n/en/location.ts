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
    examplesTitle: "Ways to search",
    examples: {
      address: {
        label: "Street and number",
        value: "Av. Paulista, 1000",
      },
      highway: {
        label: "Highway and km",
        value: "BR-116 km 230",
      },
      postcode: {
        label: "Postcode (CEP)",
        value: "01310-100",
      },
      coordinates: {
        label: "Link or coordinates",
        value: "-23.5614, -46.6559",
      },
    },
    unknownAddress: "Address not found. Mark it on the map, in {{area}}",
    chooseOnMap: "Choose on the map",
    emptyTitle: "No places found",
    emptyMessage: "Add the district or city, then adjust the pin on the map.",
  },
  lookup: {
    lastResult: "Showing the last result",
    slow: "The connection is slow.",
  },
  unnamedPin: "Point on the map",
  detailPlaceholder: "Optional",
  detail: "Number, km or landmark",
  pinHint: "To adjust it, tap the map or drag the pin.",
  approximatePin: {
    title: "This point is approximate",
    message: "Tap the exact spot or drag the pin.",
    question: "Is the pin in the right spot?",
    consequence: "The professional drives to the pin, and the fixed price depends on it.",
    confirm: "Yes, it's here",
    adjust: "Adjust the pin",
  },
};
