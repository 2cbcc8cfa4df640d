import type { Vehicle } from "@/lib/api/generated";
import { CAR, LONG_NAMED_VEHICLE, MOTORCYCLE } from "@/test/fixtures/request";
import { DRIVER } from "@/test/fixtures/users";
import { createErrorReply, createPage, NO_RESPONSE } from "@/test/support/fake-api";
import { goOffline, type Scene, tap } from "../scene";

const TRUCK: Vehicle = {
  id: "truck-id",
  class: "truck",
  make: "Volvo",
  model: "VM 270",
  year: 2016,
  plate: "PXT7102",
  colour: "Branco",
};
const MACHINE: Vehicle = { ...TRUCK, class: "machine", make: "JCB", model: "3CX", plate: null };

const list = { user: DRIVER, open: { name: "Vehicles" } } as const;
const addForm = { user: DRIVER, open: { name: "AddVehicle" } } as const;
const editForm = { user: DRIVER, open: { name: "EditVehicle", params: { vehicle: CAR } } } as const;

export const scenes: Scene[] = [
  {
    name: "vehicles",
    isMainFlow: true,
    ...list,
    api: { "GET /vehicles": createPage([CAR, MOTORCYCLE, TRUCK]) },
  },
  { name: "vehicles-empty", ...list, api: { "GET /vehicles": createPage([]) } },
  { name: "vehicles-loading", ...list, api: { "GET /vehicles": NO_RESPONSE } },
  { name: "vehicles-error", ...list, api: { "GET /vehicles": createErrorReply("internal_error") } },
  { name: "vehicles-offline", ...list, prepare: goOffline },
  {
    name: "vehicles-longest",
    ...list,
    api: { "GET /vehicles": createPage([LONG_NAMED_VEHICLE, MACHINE]) },
  },
  { name: "vehicles-add", ...addForm },
  { name: "vehicles-add-invalid", ...addForm, prepare: (page) => tap(page, "Salvar veículo") },
  { name: "vehicles-edit", isMainFlow: true, ...editForm },
  {
    name: "vehicles-edit-submitting",
    ...editForm,
    api: { "PUT /vehicles/{id}": NO_RESPONSE },
    prepare: (page) => tap(page, "Salvar veículo"),
  },
  { name: "vehicles-delete", ...editForm, prepare: (page) => tap(page, "Excluir veículo") },
];
