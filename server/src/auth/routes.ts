import { z } from "zod";
import { defineRoute, type Route } from "../core/http/define-route";
import { getClientNetwork } from "../core/rate-limits/client-network";
import { localeSchema } from "../core/validation/common-schemas";
import { verificationCodeSchema } from "../core/validation/identifier-schemas";
import { phoneSchema } from "../core/validation/phone-schema";
import { userSchema } from "../users/schemas";
import { changePhone } from "./change-phone";
import { revokeSession } from "./sessions";
import { signIn } from "./sign-in";
import { sendVerificationCode } from "./send-verification-code";

export const authRoutes: Route[] = [
  defineRoute({
    operationId: "sendVerificationCode",
    summary: "Send a 6-digit code by SMS",
    method: "post",
    path: "/auth/code",
    access: "public",
    body: z.object({ phone: phoneSchema, locale: localeSchema.default("pt-BR") }),
    handle: ({ context, body, httpRequest }) => {
      const clientNetwork = getClientNetwork(httpRequest, context.config.TRUSTED_PROXY_COUNT);
      return sendVerificationCode(context, body, clientNetwork);
    },
  }),
  defineRoute({
    operationId: "signIn",
    summary: "Exchange a code for a session token",
    method: "post",
    path: "/auth/verify",
    access: "public",
    body: z.object({
      phone: phoneSchema,
      code: verificationCodeSchema,
      locale: localeSchema.default("pt-BR"),
    }),
    response: z.object({ token: z.string(), user: userSchema }).meta({ id: "Session" }),
    handle: ({ context, body }) => signIn(context, body),
  }),
  defineRoute({
    operationId: "signOut",
    summary: "Revoke the current session",
    method: "delete",
    path: "/auth/session",
    access: { roles: "any", allowsSuspended: true },
    handle: ({ context, actor }) => revokeSession(context, actor.sessionId),
  }),
  defineRoute({
    operationId: "changePhone",
    summary: "Change the phone number, with a code sent to the new one",
    method: "put",
    path: "/me/phone",
    access: { roles: "any" },
    body: z.object({ phone: phoneSchema, code: verificationCodeSchema }),
    response: userSchema,
    handle: ({ context, actor, body }) => changePhone(context, actor.userId, body),
  }),
];
