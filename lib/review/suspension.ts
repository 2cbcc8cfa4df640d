import type { UserSummary } from "@/lib/api/generated";

export type SuspensionAction = "suspend" | "reinstate";

/** Returns null for a deleted account, which allows neither. */
export function getSuspensionAction(user: UserSummary): SuspensionAction | null {
  if (user.deletionRequestedAt !== null) return null;
  return user.suspensionReason === null ? "suspend" : "reinstate";
}
