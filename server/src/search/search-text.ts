// The app applies the same rules; test/search/search-cases.json holds both to them.

/** One word of a query, as compared with a document's text and with its registration number. */
export type SearchTerm = { text: string; number: string };

const MAX_TERM_COUNT = 10;
export const LATIN_LOOKALIKES = "abekmhopctyx";
export const CYRILLIC_LOOKALIKES = "авекмнорстух";
const LATIN_LOOKALIKE = new RegExp(`[${LATIN_LOOKALIKES}]`, "g");

/** Folds case, Unicode form, ё and dash variants, and removes invisible characters. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/ё/g, "е")
    .replace(/ς/g, "σ")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, "");
}

/** Also folds Latin letters into the Cyrillic ones that they resemble. */
export function normalizeSearchNumber(text: string): string {
  return normalizeSearchText(text).replace(LATIN_LOOKALIKE, (letter) =>
    CYRILLIC_LOOKALIKES.charAt(LATIN_LOOKALIKES.indexOf(letter)),
  );
}

export function parseSearchQuery(query: string): SearchTerm[] {
  const words = new Set(normalizeSearchText(query).split(/\s+/).filter(Boolean));
  return [...words]
    .slice(0, MAX_TERM_COUNT)
    .map((text) => ({ text, number: normalizeSearchNumber(text) }));
}

export function createSearchText(documentName: string, authorName: string): string {
  return normalizeSearchText(`${documentName} ${authorName}`);
}
