// The gateway applies the same rules; server/test/search/search-cases.json holds both to them.

/** A row's searchable text, normalised once so that a query only compares substrings. */
export type SearchEntry = { text: string; number: string };

/** One word of a query, as compared with an entry's text and with its registration number. */
export type SearchTerm = { text: string; number: string };

/** UTF-16 offsets into the original text; `end` is exclusive. */
export type HighlightRange = { start: number; end: number };

const MAX_TERM_COUNT = 10;
const LATIN_LOOKALIKES = "abekmhopctyx";
const CYRILLIC_LOOKALIKES = "авекмнорстух";
const LATIN_LOOKALIKE = new RegExp(`[${LATIN_LOOKALIKES}]`, "g");
const NORMALIZED_FORM_TEXT = /^[ -~А-яЁё«»]*$/;
const CHARACTER_WITH_MARKS = /\P{M}\p{M}*|\p{M}+/gu;

/** Folds case, Unicode form, ё and dash variants, and removes invisible characters. */
export function normalizeSearchText(text: string): string {
  // normalize() calls into the platform on Hermes, so text that it cannot change skips it.
  if (NORMALIZED_FORM_TEXT.test(text)) return text.toLowerCase().replace(/ё/g, "е");
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/ё/g, "е")
    .replace(/ς/g, "σ")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, "");
}

function normalizeSearchNumber(text: string): string {
  return normalizeSearchText(text).replace(LATIN_LOOKALIKE, (letter) =>
    CYRILLIC_LOOKALIKES.charAt(LATIN_LOOKALIKES.indexOf(letter)),
  );
}

export function createSearchEntry(texts: string[], regNumber: string | null = null): SearchEntry {
  return {
    text: normalizeSearchText(texts.join(" ")),
    number: regNumber === null ? "" : normalizeSearchNumber(regNumber),
  };
}

export function parseSearchQuery(query: string): SearchTerm[] {
  const words = new Set(normalizeSearchText(query).split(/\s+/).filter(Boolean));
  return [...words]
    .slice(0, MAX_TERM_COUNT)
    .map((text) => ({ text, number: normalizeSearchNumber(text) }));
}

/** True if every term occurs in the entry. An empty query matches nothing. */
export function matchesSearchTerms(entry: SearchEntry, terms: SearchTerm[]): boolean {
  for (const term of terms) {
    if (!entry.text.includes(term.text) && !entry.number.includes(term.number)) return false;
  }
  return terms.length > 0;
}

/** `sourceRanges[i]` is the part of `text` that gave character `i` of the normalised text. */
function normalizeWithSourceRanges(
  text: string,
  normalize: (text: string) => string,
): { normalizedText: string; sourceRanges: HighlightRange[] } {
  if (NORMALIZED_FORM_TEXT.test(text)) {
    const sourceRanges = text.split("").map((_character, start) => ({ start, end: start + 1 }));
    return { normalizedText: normalize(text), sourceRanges };
  }
  const sourceRanges: HighlightRange[] = [];
  let normalizedText = "";
  for (const { 0: character, index: start } of text.matchAll(CHARACTER_WITH_MARKS)) {
    normalizedText += normalize(character);
    while (sourceRanges.length < normalizedText.length) {
      sourceRanges.push({ start, end: start + character.length });
    }
  }
  return { normalizedText, sourceRanges };
}

/** Returns the sorted, disjoint ranges of `text` that the terms match. */
export function findHighlightRanges(
  text: string,
  terms: SearchTerm[],
  field: keyof SearchEntry = "text",
): HighlightRange[] {
  const normalize = field === "number" ? normalizeSearchNumber : normalizeSearchText;
  const { normalizedText, sourceRanges } = normalizeWithSourceRanges(text, normalize);
  const ranges: HighlightRange[] = [];
  let matchEnd = 0;
  sourceRanges.forEach(({ start, end }, index) => {
    for (const { [field]: term } of terms) {
      if (normalizedText.startsWith(term, index))
        matchEnd = Math.max(matchEnd, index + term.length);
    }
    if (index >= matchEnd) return;
    const previousRange = ranges.at(-1);
    if (previousRange && previousRange.end >= start) previousRange.end = end;
    else ranges.push({ start, end });
  });
  return ranges;
}
