import { sql } from "drizzle-orm";

import { CYRILLIC_LOOKALIKES, LATIN_LOOKALIKES } from "./search-text.js";

const TEXT = `translate(search_text, '${LATIN_LOOKALIKES}', '${CYRILLIC_LOOKALIKES}') || ' ' || search_number`;

function splitIntoPairs(text: string): string {
  return String.raw`string_to_array(regexp_replace(${text}, '(..)', '\1 ', 'g'), ' ')`;
}

/**
 * Every substring of one or two characters in a document's search columns, with lookalikes folded,
 * as an array. Unlike a trigram index, its index also serves terms shorter than three characters.
 */
export const SHORT_SUBSTRINGS = sql.raw(
  `(string_to_array(${TEXT}, null) || ${splitIntoPairs(TEXT)} || ${splitIntoPairs(`substr(${TEXT}, 2)`)})`,
);

/** The elements that SHORT_SUBSTRINGS holds for any text that contains `term`. */
export function listShortSubstrings(term: string): string[] {
  const characters = Array.from(term);
  if (characters.length === 1) return characters;
  return characters.slice(1).map((character, index) => characters[index] + character);
}
