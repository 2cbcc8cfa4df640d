import { getStates } from "@brazilian-utils/brazilian-utils/get-states";

/** The 26 states and the Federal District, ordered by name. */
export const STATES: readonly { code: string; name: string }[] = getStates();

export function getStateName(stateCode: string): string {
  return STATES.find(({ code }) => code === stateCode)?.name ?? stateCode;
}
