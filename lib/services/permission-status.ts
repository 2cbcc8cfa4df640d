/** `blocked` is a denial that only the system's Settings can reverse. */
export type PermissionStatus = "granted" | "undetermined" | "denied" | "blocked";
