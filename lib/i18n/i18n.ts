// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Locale } from "@/lib/api/generated";
import { en } from "./en";
import { ptBr } from "./pt-br";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBr };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { "pt-BR": { translation: ptBr }, en: { translation: en } },
  lng: "pt-BR",
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
  return i18n.language === "en" ? "en" : "pt-BR";
}
