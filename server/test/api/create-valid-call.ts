import { SAO_PAULO } from "../support/locations";
import { accountCallFactories } from "./account-call-factories";
import type { Call, CallFactory } from "./calls";
import { createUserWithRole, listAllowedRoles, type Operation } from "./operations";
import { requestCallFactories } from "./request-call-factories";
import { reviewCallFactories } from "./review-call-factories";

/** By operationId. An operation without required input needs no entry. */
const callFactories: Record<string, CallFactory> = {
  ...accountCallFactories,
  ...requestCallFactories,
  ...reviewCallFactories,
  searchCities: () => ({ parameters: { query: "campinas" } }),
  searchPlaces: () => ({ parameters: { query: "campinas", ...SAO_PAULO } }),
  reverseGeocode: () => ({ parameters: SAO_PAULO }),
  getRoute: () => ({ parameters: { fromLat: -23.5, fromLng: -46.6, toLat: -22.9, toLng: -47 } }),
};

/** Unless its factory names a user, the call is by a new user of the first allowed role. */
export async function createValidCall(operation: Operation): Promise<Call> {
  const call = await callFactories[operation.operationId]?.();
  const [role = null] = listAllowedRoles(operation["x-access"]);
  return { ...call, user: call?.user ?? (await createUserWithRole(role)) };
}
