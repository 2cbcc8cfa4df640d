import type { pricing as source } from "../pt-br/pricing";

export const pricing: typeof source = {
  title: "Pricing",
  setPrice: "Set a price",
  noPrice: "No price, no requests",
  heavySummary: "+ {{amount}} for heavy vehicles",
  fixedPrice: {
    title: "The price is fixed",
    message:
      "We calculate each offer from these rates and round it to the nearest real. Once sent, it doesn't change.",
  },
  done: "Done",
  baseFee: "Base fee",
  perKm: "Rate per km",
  heavySurcharge: "Heavy-vehicle surcharge",
  heavySurchargeHint: "Optional. Applies to trucks, buses and machines.",
  example: {
    title: "Example: the driver pays",
    incomplete: "Fill in the rates below",
    heavyVehicle: "With a heavy vehicle",
  },
  saved: "Prices saved",
  removal: {
    action: "Remove price",
    title: "Remove this price?",
    message: "You stop receiving requests for this service until you set another price.",
    confirm: "Yes, remove",
  },
};
