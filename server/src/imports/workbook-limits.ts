import { buffer } from "node:stream/consumers";

import { zipSync } from "fflate";
import { fromBufferPromise } from "yauzl";

import { ImportFileError } from "./import-file-error.js";
import {
  EXCEL_MAX_ROW_NUMBER,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_MEGABYTES,
} from "./import-limits.js";
import { fileProblems } from "./import-problems.messages.js";

const MAX_CELL_COUNT = 20_000_000;
const ROW_OR_CELL_TAG = /<(?:\w+:)?(row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)([^"'<>]*)[^<>]*>/g;

function getColumnNumber(letters: string): number {
  return letters.split("").reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader fills the gaps between cells, so one distant cell could exhaust the memory. */
function assertSheetFits(xml: string): void {
  let [rowCount, columnCount] = [0, 0];
  for (const [tag, name, letters, digits] of xml.matchAll(ROW_OR_CELL_TAG)) {
    if (!(Number(digits) <= EXCEL_MAX_ROW_NUMBER))
      throw new ImportFileError(fileProblems.damagedWorkbook);
    if (name === "row" || tag.endsWith("/>")) continue;
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    if (rowCount > HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT)
      throw new ImportFileError(fileProblems.tooManyRows, { limit: MAX_ROW_COUNT });
    if (rowCount * columnCount > MAX_CELL_COUNT)
      throw new ImportFileError(fileProblems.tooManyCells, { limit: MAX_CELL_COUNT });
  }
}

/**
 * Returns an uncompressed archive of the checked XML parts, so that the reader sees nothing
 * unchecked. yauzl stops an entry that inflates past its declared size.
 */
export async function repackWithinLimits(file: Buffer): Promise<Buffer> {
  const archive = await fromBufferPromise(file);
  const parts: Record<string, Buffer> = {};
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES)
      throw new ImportFileError(fileProblems.unpacksTooLarge, { limit: MAX_UNPACKED_MEGABYTES });
    parts[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
    assertSheetFits(parts[entry.fileName].toString("latin1"));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}
