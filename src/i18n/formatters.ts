import { createDateFormatters, type DateFormatters } from "./date-formatters";
import { i18n, useLanguage } from "./index";
import type { Language } from "./language";
import { createNumberFormatters, type NumberFormatters } from "./number-formatters";

export type Formatters = DateFormatters & NumberFormatters;

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  return { ...createDateFormatters(language, t), ...createNumberFormatters(language, t) };
}

const formattersByLanguage = { en: createFormatters("en"), ru: createFormatters("ru") };

export function getFormatters(language: Language): Formatters {
  return formattersByLanguage[language];
}

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}
