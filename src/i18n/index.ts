// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";

import { parseLanguage, type Language } from "./language";
import * as english from "./locales/en";
import * as russian from "./locales/ru";
import type { Translation } from "./translation";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** For code outside React. Components use `useTranslation`, which follows a language change. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...english } },
    ru: { translation: { ...russian } satisfies Translation<typeof english> },
  },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Text goes into native views, not HTML.
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return parseLanguage(useTranslation().i18n.language);
}

export { useTranslation };
export type { TFunction } from "i18next";
