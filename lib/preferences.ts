import type { Locale } from "@/lib/api/generated";
import type { ColorScheme } from "@/theme.config";

/** Settings of this device. They outlive a sign-out. */
export interface Preferences {
  language: Locale | "system";
  appearance: ColorScheme | "system";
}

export const DEFAULT_PREFERENCES: Preferences = { language: "system", appearance: "system" };

export function resolveLocale(
  language: Preferences["language"],
  deviceLanguageCodes: string[],
): Locale {
  if (language !== "system") return language;
  const supportedCode = deviceLanguageCodes.find((code) => code === "pt" || code === "en");
  return supportedCode === "en" ? "en" : "pt-BR";
}
