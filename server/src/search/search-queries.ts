import { type SQL, sql } from "drizzle-orm";

import { isReadableBy } from "../documents/access/read-access.js";
import { documents, documentSubscriptions } from "../documents/documents.tables.js";
import type { SearchTerm } from "./search-text.js";
import { listShortSubstrings, SHORT_SUBSTRINGS } from "./short-substrings.js";

/** How many of the newest organisation-wide documents are scanned before the index is used. */
const RECENT_DOCUMENT_COUNT = 2000;

function matchesTerms(terms: SearchTerm[]): SQL {
  const conditions = terms.map(
    ({ text, number }) =>
      sql`(strpos(search_text, ${text}) > 0 or strpos(search_number, ${number}) > 0)`,
  );
  return sql.join(conditions, sql` and `);
}

/** A condition that one index scan answers, and that holds for every match of `terms`. */
function createIndexCondition(terms: SearchTerm[]): SQL {
  const substrings = new Set(terms.flatMap(({ number }) => listShortSubstrings(number)));
  return sql`${SHORT_SUBSTRINGS} @> ${sql.param([...substrings])}::text[]`;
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
      -- Testing "deleted" here would let the planner scan the whole recency index instead.
      select ${columns}, deleted from ${documents}
      where (select count(*) from recent_matches) < ${limit}
        and is_organisation_wide and ${createIndexCondition(terms)} and ${isMatch}
    ), subscribed_matches as materialized (
      -- The read rule comes after the sort, so that it is tested only until the page is full.
      select ${columns} from (
        select ${columns}, deleted, is_organisation_wide, author_id from ${documentSubscriptions}
        join ${documents} on ${documents.id} = ${documentSubscriptions.documentId}
        where ${documentSubscriptions.employeeId} = ${employeeId} and ${isMatch}
        order by updated_at desc offset 0
      ) as documents
      where ${isReadable} order by updated_at desc limit ${limit}
    )
    select id from (
      (select * from recent_matches)
      union (
        select id, updated_at, search_number from indexed_matches
        where not deleted order by updated_at desc limit ${limit}
      )
      union (select * from subscribed_matches)
      union (
        select ${columns} from ${documents}
        where search_number = ${exactNumber} and ${isReadable} limit ${limit}
      )
    ) as matches
    order by search_number = ${exactNumber} desc, updated_at desc, id
    limit ${limit}`;
}
