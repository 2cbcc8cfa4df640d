import type { PermissionResponse } from "expo";
import type { PermissionStatus } from "../permission-status";

export function convertPermission({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  if (status === "undetermined") return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}
