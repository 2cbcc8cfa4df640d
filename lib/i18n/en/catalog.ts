import type { catalog as source } from "../pt-br/catalog";

export const catalog: typeof source = {
  services: {
    tow: "Towing",
    tire: "Tire change",
    jump: "Jump start",
    fuel: "Fuel delivery",
    locksmith: "Locksmith",
  },
  vehicleClasses: {
    car: "Car",
    motorcycle: "Motorcycle",
    van: "Van",
    pickup: "Pick-up truck",
    suv: "SUV",
    utility: "Utility",
    truck: "Truck",
    bus: "Bus",
    machine: "Machine",
  },
  truckTypes: {
    flatbed: "Flatbed",
    wheel_lift: "Wheel lift",
    heavy_wrecker: "Heavy wrecker",
    trailer: "Trailer",
    service_vehicle: "Service vehicle",
  },
  paymentMethods: {
    cash: "Cash",
    card: "Card",
    debit: "Debit card",
    credit: "Credit card",
    pix: "Pix",
  },
  statuses: {
    searching: "Searching",
    hired: "Hired",
    en_route: "En route",
    arrived: "Arrived",
    in_service: "In service",
    completed: "Completed",
    cancelled: "Cancelled",
    expired: "Expired",
  },
};
