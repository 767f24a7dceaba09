import { Injectable } from "@nestjs/common";

import { Database } from "../database/database.js";
import { readSnapshot } from "../database/snapshot.js";
import { loadReadableDocuments } from "../documents/document-loader.js";
import { selectMatchingIds } from "./search-queries.js";
import { parseSearchQuery } from "./search-text.js";
import type { SearchResult } from "./search.schemas.js";

const MAX_RESULT_COUNT = 50;

@Injectable()
export class SearchService {
  constructor(private readonly database: Database) {}

  async searchDocuments(employeeId: string, query: string): Promise<SearchResult> {
    const terms = parseSearchQuery(query);
    if (terms.length === 0) return { documents: [], hasMore: false };
    return readSnapshot(this.database, async (transaction) => {
      const { rows } = await transaction.execute<{ id: string }>(
        selectMatchingIds(employeeId, terms, MAX_RESULT_COUNT + 1),
      );
      const ids = rows.slice(0, MAX_RESULT_COUNT).map(({ id }) => id);
      const documents = await loadReadableDocuments(transaction, employeeId, ids);
      return {
        documents: documents.toSorted(
          (first, second) => ids.indexOf(first.id) - ids.indexOf(second.id),
        ),
        hasMore: rows.length > MAX_RESULT_COUNT,
      };
    });
  }
}
