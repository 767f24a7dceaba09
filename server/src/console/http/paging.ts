import { type Column, and, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { ConsolePage } from "./console-page.js";

export const PAGE_SIZE = 50;
const MAX_QUERY_LENGTH = 100;
const pageNumberSchema = z.coerce.number().int().min(1).max(1_000_000).catch(1);

export type ListRequest = { query: string; offset: number; limit: number };
export type RowPage<Row> = { rows: Row[]; totalCount: number };

export function readListRequest({ query }: ConsolePage): ListRequest {
  return {
    query: (query.query ?? "").slice(0, MAX_QUERY_LENGTH).trim().normalize("NFC"),
    offset: (pageNumberSchema.parse(query.page) - 1) * PAGE_SIZE,
    limit: PAGE_SIZE,
  };
}

/** Spells out both cases, because a database in locale C folds only ASCII letters. */
function buildCharacterPattern(character: string): string {
  if (/[её]/i.test(character)) return "[еёЕЁ]";
  if (/\p{L}/u.test(character)) return `[${character.toLowerCase()}${character.toUpperCase()}]`;
  return character.replace(/[\\^$.*+?()[\]{}|]/, "\\$&");
}

/** Matches rows in which every word of `query` occurs in one of `columns`. */
export function matchWords(query: string, columns: Column[]): SQL | undefined {
  const text = sql`concat_ws(' ', ${sql.join(columns, sql`, `)}) collate "C"`;
  const words = query.split(/\s+/).filter(Boolean);
  return and(
    ...words.map((word) => sql`${text} ~ ${Array.from(word, buildCharacterPattern).join("")}`),
  );
}
