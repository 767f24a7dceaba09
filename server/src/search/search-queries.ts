import { type SQL, sql } from "drizzle-orm";

import { isReadableBy } from "../documents/access/read-access.js";
import { documents, documentSubscriptions } from "../documents/documents.tables.js";
import type { SearchTerm } from "./search-text.js";
import { listShortSubstrings, SHORT_SUBSTRINGS } from "./short-substrings.js";

/** How many of the newest organisation-wide documents are scanned before the indexes are used. */
const RECENT_DOCUMENT_COUNT = 5000;
const TRIGRAM = /[\p{L}\p{N}]{3}/u;

function matchesTerms(terms: SearchTerm[]): SQL {
  const conditions = terms.map(
    ({ text, number }) =>
      sql`(strpos(search_text, ${text}) > 0 or strpos(search_number, ${number}) > 0)`,
  );
  return sql.join(conditions, sql` and `);
}

function createLikePattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

/** A condition that an index answers, and that holds for every match of `terms`. */
function createIndexCondition(terms: SearchTerm[]): SQL {
  const trigramConditions = terms
    .filter(({ text }) => TRIGRAM.test(text))
    .map(
      ({ text, number }) =>
        sql`(search_text like ${createLikePattern(text)} or search_number like ${createLikePattern(number)})`,
    );
  if (trigramConditions.length > 0) return sql.join(trigramConditions, sql` and `);
  const substringConditions = terms.map(({ text, number }) => {
    const variants = [...new Set([text, number])].map(
      (variant) => sql`${SHORT_SUBSTRINGS} @> ${sql.param(listShortSubstrings(variant))}::text[]`,
    );
    return sql`(${sql.join(variants, sql` or `)})`;
  });
  return sql.join(substringConditions, sql` and `);
}

/**
 * Selects the ids of the best matches: an exact registration number first, then the newest.
 *
 * Each source costs a bounded amount. The reader's subscriptions cover every document that they
 * may read as author or participant. A common term fills the page from the newest
 * organisation-wide documents, and only a rarer one, which has few index entries, needs the rest.
 */
export function selectMatchingIds(employeeId: string, terms: SearchTerm[], limit: number): SQL {
  const isMatch = matchesTerms(terms);
  const isReadable = isReadableBy(employeeId);
  const exactNumber = terms.map(({ number }) => number).join(" ");
  const columns = sql`${documents.id}, updated_at, search_number`;
  return sql`
    with recent_matches as materialized (
      select ${columns} from (
        select id, updated_at, search_text, search_number from ${documents}
        where is_organisation_wide and not deleted
        order by updated_at desc limit ${RECENT_DOCUMENT_COUNT}
      ) as documents
      where ${isMatch} limit ${limit}
    ), indexed_matches as materialized (
      select ${columns} from ${documents}
      where (select count(*) from recent_matches) < ${limit}
        and is_organisation_wide and not deleted and ${createIndexCondition(terms)} and ${isMatch}
    ), subscribed_matches as materialized (
      select ${columns} from ${documentSubscriptions}
      join ${documents} on ${documents.id} = ${documentSubscriptions.documentId}
      where ${documentSubscriptions.employeeId} = ${employeeId} and ${isMatch} and ${isReadable}
    )
    select id from (
      (select * from recent_matches)
      union (select * from indexed_matches order by updated_at desc limit ${limit})
      union (select * from subscribed_matches order by updated_at desc limit ${limit})
      union (
        select ${columns} from ${documents}
        where search_number = ${exactNumber} and ${isReadable} limit ${limit}
      )
    ) as matches
    order by search_number = ${exactNumber} desc, updated_at desc, id
    limit ${limit}`;
}
