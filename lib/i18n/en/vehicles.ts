import type { vehicles as source } from "../pt-br/vehicles";

export const vehicles: typeof source = {
  wheelPositions: {
    front_left: "Front left",
    front_right: "Front right",
    rear_left: "Rear left",
    rear_right: "Rear right",
    front: "Front",
    rear: "Rear",
  },
  title: "Vehicles",
  benefit: "A saved vehicle makes a request faster.",
  emptyTitle: "Add your first vehicle",
  emptyMessage: "Car, motorcycle, truck or machine: it takes under a minute.",
  add: "Add vehicle",
  newTitle: "New vehicle",
  editTitle: "Edit vehicle",
  editLabel: "Edit {{vehicle}}",
  save: "Save vehicle",
  fields: {
    class: "Vehicle type",
    make: "Make",
    model: "Model",
    year: "Year",
    colour: "Colour",
    plate: "Plate",
    optionalPlate: "Plate (optional)",
    platePlaceholder: "ABC1D23 or ABC-1234",
  },
  deletion: {
    label: "Delete vehicle",
    title: "Delete {{vehicle}}?",
    message: "Requests for this vehicle stay in Activity.",
    confirm: "Delete",
  },
};
