import type { account as source } from "../pt-br/account";

export const account: typeof source = {
  title: "Account",
  editProfile: "Edit {{name}}'s details",
  personalData: "Personal details",
  saved: "Details saved.",
  phone: {
    label: "Mobile number",
    title: "Change number",
    heading: "What's the new number?",
    hint: "You sign in with {{phone}} now. We'll send a code to the new number.",
    changed: "Number changed.",
  },
  language: {
    title: "Language",
    system: "Automatic",
    "pt-BR": "Português",
    en: "English",
  },
  appearance: {
    title: "Appearance",
    system: "Automatic",
    dark: "Dark",
    light: "Light",
  },
  notifications: {
    title: "Notifications",
    channel: "Requests and jobs",
    on: "On",
    off: "Off",
    onTitle: "Notifications are on",
    onHint:
      "We tell you about requests, offers and each stage of a job, even when the app is closed.",
    offTitle: "Notifications are off",
    offHint: "Without them, requests and offers appear only while the app is open.",
    enable: "Turn on notifications",
  },
  export: {
    title: "Download my data",
    heading: "A copy of everything",
    hint: "We make one JSON file with everything Pisca holds about you. Save it on your phone or send it wherever you like.",
    warning: "The file has your CPF and addresses. Share it with care.",
    action: "Save or share",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "Drafts on this phone will be erased. A text code is all you need to come back.",
    unsentTaps: "Some job updates haven't been sent yet. If you sign out now, they'll be lost.",
    confirm: "Yes, sign out",
  },
  deletion: {
    title: "Delete account",
    heading: "Before you delete",
    immediate: "Right away",
    immediateHint:
      "You're signed out on every device and your number is detached from the account.",
    erased: "Within 30 days",
    erasedHint:
      "We erase your name, CPF, vehicles, addresses, positions, notes, photos and Pix key.",
    kept: "What stays",
    keptHint:
      "The stars you gave, without name or comment, and each job's date, service and amount in the other person's history.",
    action: "Delete my account",
    confirmTitle: "Delete your account for good?",
    confirmMessage: "This can't be undone.",
    confirm: "Yes, delete",
  },
  suspension: {
    title: "Account suspended",
    reason: "Reason: {{reason}}",
    readTerms: "Read the terms of use",
  },
  version: "Pisca {{version}}",
};
