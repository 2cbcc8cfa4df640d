import { defineRoute, type Route } from "../core/http/define-route";
import { createPageSchema } from "../core/http/pagination";
import { idParamsSchema } from "../core/validation/common-schemas";
import { vehicleInputSchema, vehicleSchema } from "./schemas";
import { createVehicle, deleteVehicle, listVehicles, updateVehicle } from "./vehicles";

export const vehicleRoutes: Route[] = [
  defineRoute({
    operationId: "listVehicles",
    summary: "List the driver's vehicles",
    method: "get",
    path: "/vehicles",
    access: { roles: ["driver"] },
    response: createPageSchema(vehicleSchema),
    handle: async ({ context, actor }) => ({
      items: await listVehicles(context, actor.userId),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: "createVehicle",
    summary: "Save a vehicle",
    method: "post",
    path: "/vehicles",
    access: { roles: ["driver"] },
    body: vehicleInputSchema,
    response: vehicleSchema,
    status: 201,
    handle: ({ context, actor, body }) => createVehicle(context, actor.userId, body),
  }),
  defineRoute({
    operationId: "updateVehicle",
    summary: "Edit a vehicle",
    method: "put",
    path: "/vehicles/{id}",
    access: { roles: ["driver"] },
    params: idParamsSchema,
    body: vehicleInputSchema,
    response: vehicleSchema,
    handle: ({ context, actor, params, body }) =>
      updateVehicle(context, actor.userId, params.id, body),
  }),
  defineRoute({
    operationId: "deleteVehicle",
    summary: "Delete a vehicle; past requests keep their snapshot of it",
    method: "delete",
    path: "/vehicles/{id}",
    access: { roles: ["driver"] },
    params: idParamsSchema,
    handle: ({ context, actor, params }) => deleteVehicle(context, actor.userId, params.id),
  }),
];
