import { eq } from "drizzle-orm";
import type { AppContext } from "../context";
import { getProfile } from "./profiles";
import type { ProfessionalProfile, SettingsInput } from "./schemas";
import { professionalProfiles } from "./tables";

export async function saveSettings(
  context: AppContext,
  professionalId: string,
  input: SettingsInput,
): Promise<ProfessionalProfile> {
  await context.database
    .update(professionalProfiles)
    .set(input)
    .where(eq(professionalProfiles.userId, professionalId));
  return getProfile(context, professionalId);
}
