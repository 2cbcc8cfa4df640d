import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";
import { idParamsSchema } from "../core/validation/common-schemas";
import { savePrices } from "./prices";
import { findProfile, getVisibleProfile } from "./profiles";
import {
  applicationInputSchema,
  pricesInputSchema,
  professionalProfileSchema,
  publicProfileSchema,
  settingsInputSchema,
} from "./schemas";
import { saveSettings } from "./settings";
import { submitApplication } from "./submit-application";

export const professionalRoutes: Route[] = [
  defineRoute({
    operationId: "getProfessionalProfile",
    summary: "Get the professional's own profile, which is null before the first application",
    method: "get",
    path: "/me/professional",
    access: { roles: ["professional"], allowsSuspended: true },
    response: z.object({ profile: professionalProfileSchema.nullable() }),
    handle: async ({ context, actor }) => ({ profile: await findProfile(context, actor.userId) }),
  }),
  defineRoute({
    operationId: "submitApplication",
    summary: "Submit, edit or resubmit the application",
    method: "put",
    path: "/me/professional/application",
    access: { roles: ["professional"] },
    body: applicationInputSchema,
    response: professionalProfileSchema,
    handle: ({ context, actor, body }) => submitApplication(context, actor.userId, body),
  }),
  defineRoute({
    operationId: "savePrices",
    summary: "Replace the prices of all services",
    method: "put",
    path: "/me/professional/prices",
    access: { roles: ["professional"] },
    body: pricesInputSchema,
    response: professionalProfileSchema,
    handle: ({ context, actor, body }) => savePrices(context, actor.userId, body.prices),
  }),
  defineRoute({
    operationId: "saveProfessionalSettings",
    summary: "Set card acceptance, the Pix key or instant quotes",
    method: "put",
    path: "/me/professional/settings",
    access: { roles: ["professional"] },
    body: settingsInputSchema,
    response: professionalProfileSchema,
    handle: ({ context, actor, body }) => saveSettings(context, actor.userId, body),
  }),
  defineRoute({
    operationId: "getPublicProfile",
    summary: "Get what drivers see of a professional",
    method: "get",
    path: "/professionals/{id}",
    access: { roles: ["driver", "professional"] },
    params: idParamsSchema,
    response: publicProfileSchema,
    handle: ({ context, actor, params }) => getVisibleProfile(context, actor, params.id),
  }),
];
