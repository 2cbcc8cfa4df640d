import { ApiError } from "./errors";

export const ROLES = ["driver", "professional", "reviewer"] as const;
export type Role = (typeof ROLES)[number];

/** The signed-in user behind an HTTP request or a socket event. */
export interface Actor {
  userId: string;
  sessionId: string;
  role: Role | null;
  isSuspended: boolean;
}

export interface AccessRule {
  /** "any" includes a user who has not chosen a role. */
  roles: readonly Role[] | "any";
  allowsSuspended?: boolean;
}

export function assertAccess(actor: Actor | undefined, rule: AccessRule): asserts actor is Actor {
  if (!actor) throw new ApiError("unauthenticated", "Session token is missing, expired or revoked");
  if (rule.roles !== "any" && !rule.roles.some((role) => role === actor.role)) {
    throw new ApiError("forbidden", `Role ${actor.role} is not one of: ${rule.roles.join(", ")}`);
  }
  if (actor.isSuspended && !rule.allowsSuspended) {
    throw new ApiError("account_suspended", `User ${actor.userId} is suspended`);
  }
}
