import { eq, or, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { NotFoundError } from "../core/errors";
import { users } from "../users/tables";
import { type RequestRow, requests } from "./tables";

export const drivers = alias(users, "drivers");
export const professionals = alias(users, "professionals");

/** The parties of a request are its driver and its hired professional. */
export function listPartyIds({ driverId, professionalId }: RequestRow): string[] {
  return professionalId ? [driverId, professionalId] : [driverId];
}

export function assertRequestParty(request: RequestRow, userId: string): void {
  if (!listPartyIds(request).includes(userId)) throw new NotFoundError("Request", request.id);
}

export function matchRequestParty(userId: string): SQL | undefined {
  return or(eq(requests.driverId, userId), eq(requests.professionalId, userId));
}
