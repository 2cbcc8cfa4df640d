import type { application as source } from "../pt-br/application";

export const application: typeof source = {
  title: "Application",
  statuses: {
    pending: "Under review",
    approved: "Approved",
    rejected: "Rejected",
    suspended: "Suspended",
  },
  notApplied: {
    title: "Work with Pisca",
    message:
      "No monthly fee and no commission. Have your licence, vehicle document and a truck photo at hand.",
    action: "Start my application",
  },
  pending: {
    message: "We're checking your documents. We'll tell you as soon as we finish.",
    messageWithoutPrices: "We'll tell you as soon as we finish. Meanwhile, get your prices ready.",
  },
  rejected: {
    title: "Application rejected",
    reason: "Reason: {{reason}}",
    action: "Fix and resubmit",
  },
  approved: {
    title: "Application approved",
    message: "Set your prices to start receiving requests.",
  },
  setPrices: "Set prices",
  steps: {
    business: {
      label: "Details",
      title: "Who provides the service?",
      message: "The name appears on your offers. Only our reviewers see the CPF or CNPJ.",
    },
    truck: {
      label: "Truck",
      title: "What do you drive?",
      message: "The driver recognises you by its type and plate.",
    },
    documents: {
      label: "Photos",
      title: "Add your photos",
      message: "Only you and our reviewers see the licence and the vehicle document.",
    },
    services: {
      label: "Services",
      title: "What do you offer?",
      message: "You only receive requests for what you select here.",
    },
    summary: {
      label: "Submit",
      title: "Check and submit",
      message: "The details must match the documents.",
    },
  },
  incompleteStep: "Check the items in red to continue.",
  name: "Name",
  legalName: "Company or person name",
  taxId: "CPF or CNPJ",
  baseCity: "Base city",
  chooseCity: "Choose a city",
  searchCity: "Search for a city",
  searchCityHint: "Type the name of the city you usually set out from.",
  noCities: "No cities found",
  checkSpelling: "Check the spelling of the name.",
  cityNotCovered:
    "We don't cover this city yet. You can apply, but requests come only from covered cities.",
  truckType: "Truck type",
  truckPlate: "Plate",
  photoFields: {
    licence: { label: "Driver licence", hint: "Unfolded, out of its sleeve, with no glare" },
    vehicle_doc: { label: "Vehicle document (CRLV)", hint: "With the plate and year legible" },
    truck_photo: { label: "Truck photos", hint: "Up to 4. Drivers see these photos." },
  },
  photoLabels: { licence: "Licence", vehicleDocument: "CRLV", truck: "Truck {{number}}" },
  services: "Services",
  classes: "Vehicles served",
  edit: "Edit",
  editStep: "Edit: {{step}}",
  submit: "Submit",
  resubmit: "Resubmit",
  submitted: "Application sent",
  saved: "Application updated",
  reviewWarning: {
    notice: "Changing the name, CPF or CNPJ, truck or photos sends the application back to review.",
    title: "Go back to review?",
    message:
      "You changed details that we need to check. Until they're approved, you stay offline and receive no requests.",
    confirm: "Yes, submit",
  },
};
