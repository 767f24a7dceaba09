import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import { parse } from "csv-parse";

import { ImportFileError } from "./import-file-error.js";
import { EXCEL_MAX_ROW_NUMBER, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from "./import-limits.js";
import { fileProblems } from "./import-problems.messages.js";
import {
  type Column,
  createMissingHeaderError,
  findHeaderRow,
  hasText,
  type SheetRow,
} from "./table-header.js";

export const ENCODINGS = ["utf-8", "windows-1251", "utf-16le"] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** A one-column header fits all of them, so the one that values rarely contain is first. */
const DELIMITERS = ["\t", ";", ",", "|"];
const CHUNK_BYTES = 64 * 1024;

type Layout = { delimiter: string; cellCount: number };

function decodeText(file: Buffer, encoding: Encoding): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(file);
  } catch (error) {
    throw new ImportFileError(fileProblems.wrongEncoding, { encoding }, error);
  }
}

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield await setImmediate(bytes.subarray(start, start + CHUNK_BYTES));
  }
}

/** Stops after `maxRowCount` rows or at a quotation mark that is never closed. */
async function parseRows(
  bytes: Buffer,
  { delimiter, cellCount }: Layout,
  maxRowCount: number,
): Promise<{ rows: SheetRow[]; unclosedRowNumber?: number }> {
  const rows: SheetRow[] = [];
  const parser = parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: true,
  });
  // csv-parse builds a costly error for each row whose length differs from the first row's. An
  // empty row 0 of the header's length spares that in a file that starts with a title.
  parser.write(`${delimiter.repeat(cellCount - 1)}\n`);
  let rowNumber = -1;
  let unclosedRowNumber: number | undefined;
  // With these options an unclosed quotation mark is the only error left.
  parser.once("skip", () => {
    unclosedRowNumber = parser.info.records;
  });
  for await (const cells of Readable.from(splitIntoChunks(bytes)).pipe(parser)) {
    rowNumber += 1;
    if (rowNumber > EXCEL_MAX_ROW_NUMBER)
      throw new ImportFileError(fileProblems.tooManyRows, { limit: MAX_ROW_COUNT });
    if (hasText(cells)) rows.push({ rowNumber, cells });
    if (rows.length === maxRowCount) break;
  }
  return { rows, unclosedRowNumber };
}

/** The delimiter is the one that splits a header row into the most cells. */
async function findLayout(bytes: Buffer, columns: Column[]): Promise<Layout> {
  const cellCounts: number[] = [];
  for (const delimiter of DELIMITERS) {
    const { rows } = await parseRows(
      bytes.subarray(0, CHUNK_BYTES),
      { delimiter, cellCount: 1 },
      HEADER_SEARCH_ROW_COUNT,
    );
    cellCounts.push(findHeaderRow(rows, columns)?.cells.length ?? 0);
  }
  const maxCellCount = Math.max(...cellCounts);
  if (maxCellCount === 0) throw createMissingHeaderError(columns);
  return { delimiter: DELIMITERS[cellCounts.indexOf(maxCellCount)], cellCount: maxCellCount };
}

export async function readCsvRows(
  file: Buffer,
  encoding: Encoding,
  columns: Column[],
): Promise<SheetRow[]> {
  const bytes = Buffer.from(decodeText(file, encoding));
  if (bytes.includes(0)) throw new ImportFileError(fileProblems.wrongEncoding, { encoding });
  const layout = await findLayout(bytes, columns);
  const { rows, unclosedRowNumber } = await parseRows(
    bytes,
    layout,
    HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
  );
  if (unclosedRowNumber)
    throw new ImportFileError(fileProblems.unclosedQuote, { row: String(unclosedRowNumber) });
  return rows;
}
