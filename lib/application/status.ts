import type { ProfessionalProfile } from "@/lib/api/generated";

/** Whether the professional is approved and has a price, which going online requires. */
export function isReadyToWork(profile: ProfessionalProfile | null): boolean {
  return profile?.status === "approved" && profile.prices.length > 0;
}
