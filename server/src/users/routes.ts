import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";
import { localeSchema } from "../core/validation/common-schemas";
import { profileInputSchema, userSchema } from "./schemas";
import { getUser, saveLocale, saveProfile } from "./users";

export const userRoutes: Route[] = [
  defineRoute({
    operationId: "getCurrentUser",
    summary: "Get the signed-in user",
    method: "get",
    path: "/me",
    access: { roles: "any", allowsSuspended: true },
    response: userSchema,
    handle: ({ context, actor }) => getUser(context, actor.userId),
  }),
  defineRoute({
    operationId: "saveProfile",
    summary: "Save the name and CPF, and set the role once",
    method: "put",
    path: "/me/profile",
    access: { roles: "any" },
    body: profileInputSchema,
    response: userSchema,
    handle: ({ context, actor, body }) => saveProfile(context, actor.userId, body),
  }),
  defineRoute({
    operationId: "saveLocale",
    summary: "Set the language of SMS and push messages",
    method: "put",
    path: "/me/locale",
    access: { roles: "any", allowsSuspended: true },
    body: z.object({ locale: localeSchema }),
    response: userSchema,
    handle: ({ context, actor, body }) => saveLocale(context, actor.userId, body.locale),
  }),
];
