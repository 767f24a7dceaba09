import { sql } from "drizzle-orm";

const TEXT = "search_text || ' ' || search_number";

function splitIntoPairs(text: string): string {
  return String.raw`string_to_array(regexp_replace(${text}, '(..)', '\1 ', 'g'), ' ')`;
}

/**
 * Every substring of one or two characters in a document's search columns, as an array.
 * It indexes the terms that are too short to have a trigram.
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
