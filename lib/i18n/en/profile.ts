import type { profile as source } from "../pt-br/profile";

export const profile: typeof source = {
  title: "Profile",
  unpricedServices_one: "{{count}} service with no price",
  unpricedServices_other: "{{count}} services with no price",
  application: "Application and documents",
  earnings: "History and earnings",
  ratings: "Ratings received",
  saved: "Changes saved",
  unsavedChanges: "You have unsaved changes.",
  discardChanges: "Discard changes",
  preview: {
    title: "What drivers see",
    notVisibleYet: "Drivers see your profile only once your application is approved.",
  },
  payment: {
    title: "Payment methods",
    introduction: "The driver pays you directly. Pisca keeps nothing.",
    cash: "Always accepted",
    card: "Debit and credit, on your card machine",
    pix: "Accepted once you enter a key",
    pixKey: "Pix key",
    pixKeyPlaceholder: "Email, phone, CNPJ…",
    pixKeyHint: "Don't use your CPF. Only the driver who hires you sees the key, during the job.",
  },
  instantQuotes: {
    title: "Instant quotes",
    on: "On",
    off: "Off",
    switchLabel: "Offer without a tap",
    description: "We send your price at once, while you drive",
    maxPickup: "Maximum distance to the pick-up",
    maxTow: "Maximum tow length",
    unit: "km (max. {{maxKm}})",
    limitHint: "Beyond this, we ask first.",
    withdrawal: {
      title: "You always know",
      description: "We alert you to each offer, and you can withdraw it before the hire.",
    },
    lockedWheels: {
      title: "Locked wheels",
      description: "If the vehicle doesn't roll, we always ask first.",
    },
  },
};
