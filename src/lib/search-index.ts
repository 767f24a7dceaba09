import { matchesSearchTerms, type SearchEntry, type SearchTerm } from "./search-matching";

/**
 * Each bucket is a bitmap of the rows that contain a sequence of one to three characters
 * with that hash. A query intersects bitmaps and compares text only for the rows that remain.
 */
export type SearchIndex<Row> = {
  rows: readonly Row[];
  entries: readonly SearchEntry[];
  /** The word for rows 32n to 32n + 31 of bucket b is at n * BUCKET_COUNT + b. */
  bitmaps: Int32Array;
};

export type SearchMatches<Row> = { rows: Row[]; hasMore: boolean };

const BUCKET_BITS = 11;
const BUCKET_COUNT = 1 << BUCKET_BITS;
const HASH_SHIFT = 32 - BUCKET_BITS;
const ROWS_PER_WORD = 32;
/** 2^32 divided by the golden ratio, for multiplicative hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;

function forEachBucket(text: string, visitBucket: (bucket: number) => void): void {
  let characterHash = 0;
  let pairHash = 0;
  for (let offset = 0; offset < text.length; offset++) {
    const code = text.charCodeAt(offset);
    const tripleHash = Math.imul(pairHash ^ code, HASH_MULTIPLIER);
    pairHash = Math.imul(characterHash ^ code, HASH_MULTIPLIER);
    characterHash = Math.imul(code, HASH_MULTIPLIER);
    visitBucket(characterHash >>> HASH_SHIFT);
    if (offset >= 1) visitBucket(pairHash >>> HASH_SHIFT);
    if (offset >= 2) visitBucket(tripleHash >>> HASH_SHIFT);
  }
}

/** Matches come back in the order of `rows`. */
export function buildSearchIndex<Row>(
  rows: readonly Row[],
  getEntry: (row: Row) => SearchEntry,
): SearchIndex<Row> {
  const entries = rows.map((row) => getEntry(row));
  const bitmaps = new Int32Array(Math.ceil(rows.length / ROWS_PER_WORD) * BUCKET_COUNT);
  entries.forEach(({ text, number }, rowIndex) => {
    const blockOffset = Math.floor(rowIndex / ROWS_PER_WORD) * BUCKET_COUNT;
    const rowBit = 1 << (rowIndex % ROWS_PER_WORD);
    const setRowBit = (bucket: number): void => {
      bitmaps[blockOffset + bucket] = (bitmaps[blockOffset + bucket] ?? 0) | rowBit;
    };
    forEachBucket(text, setRowBit);
    forEachBucket(number, setRowBit);
  });
  return { rows, entries, bitmaps };
}

function listBuckets(text: string): number[] {
  const buckets = new Set<number>();
  forEachBucket(text, (bucket) => buckets.add(bucket));
  return [...buckets];
}

function intersectWords(bitmaps: Int32Array, blockOffset: number, buckets: number[]): number {
  let word = -1;
  for (const bucket of buckets) {
    word &= bitmaps[blockOffset + bucket] ?? 0;
    if (word === 0) break;
  }
  return word;
}

/** The first `limit` rows that `matchesSearchTerms` and `isIncluded` accept. */
export function findMatches<Row>(
  { rows, entries, bitmaps }: SearchIndex<Row>,
  terms: SearchTerm[],
  limit: number,
  isIncluded?: (row: Row) => boolean,
): SearchMatches<Row> {
  const matches: Row[] = [];
  if (terms.length === 0) return { rows: matches, hasMore: false };
  const termBuckets = terms.map(({ text, number }) => ({
    text: listBuckets(text),
    number: listBuckets(number),
  }));

  for (let firstRowIndex = 0; firstRowIndex < rows.length; firstRowIndex += ROWS_PER_WORD) {
    const offset = (firstRowIndex / ROWS_PER_WORD) * BUCKET_COUNT;
    let candidates = -1;
    for (const { text, number } of termBuckets)
      candidates &= intersectWords(bitmaps, offset, text) | intersectWords(bitmaps, offset, number);

    for (let rowIndex = firstRowIndex; candidates !== 0; rowIndex++, candidates >>>= 1) {
      const entry = candidates & 1 ? entries[rowIndex] : undefined;
      const row = entry && matchesSearchTerms(entry, terms) ? rows[rowIndex] : undefined;
      if (row === undefined || isIncluded?.(row) === false) continue;
      if (matches.length === limit) return { rows: matches, hasMore: true };
      matches.push(row);
    }
  }
  return { rows: matches, hasMore: false };
}
