export const LANGUAGES = ["en", "ru"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language is named in itself, so that a user can find theirs from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", ru: "Русский" };

export function parseLanguage(languageCode: string | null | undefined): Language {
  return languageCode === "ru" ? "ru" : "en";
}
