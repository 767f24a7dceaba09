import { type Encoding, readCsvRows } from "./csv-reader.js";
import { ImportFileError } from "./import-file-error.js";
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from "./import-limits.js";
import { fileProblems } from "./import-problems.messages.js";
import {
  type Column,
  createMissingHeaderError,
  findColumn,
  findHeaderRow,
  type SheetRow,
} from "./table-header.js";
import { readXlsxRows } from "./xlsx-reader.js";

const ZIP_SIGNATURE = "504b0304";
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";

/** `column` is undefined for a header that the import does not know. */
export type Header = { text: string; column: Column | undefined };
export type Table = { headers: Header[]; rows: SheetRow[] };

/** Removes invisible characters and the `="007"` form that keeps leading zeros in Excel. */
export function cleanCell(cell: string): string {
  return cell
    .replaceAll(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, "")
    .replaceAll(/\r\n?/g, "\n")
    .replaceAll(/[^\S\n]+/g, " ")
    .trim()
    .replace(/^="(.*)"$/, "$1");
}

function readSheetRows(file: Buffer, encoding: Encoding, columns: Column[]): Promise<SheetRow[]> {
  if (file.length > MAX_FILE_BYTES)
    throw new ImportFileError(fileProblems.tooLarge, { limit: MAX_FILE_MEGABYTES });
  const signature = file.toString("hex", 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new ImportFileError(fileProblems.legacyWorkbook);
  return signature === ZIP_SIGNATURE
    ? readXlsxRows(file, columns)
    : readCsvRows(file, encoding, columns);
}

function readHeaders({ cells }: SheetRow, columns: Column[]): Header[] {
  const textsByKey = new Map<string, string>();
  return cells.map((cell) => {
    const text = cleanCell(cell).replaceAll("\n", " ").normalize("NFC");
    const column = findColumn(columns, text);
    const first = textsByKey.get(column?.key ?? text);
    if (first) throw new ImportFileError(fileProblems.duplicateColumn, { first, second: text });
    textsByKey.set(column?.key ?? text, text);
    return { text, column };
  });
}

/** Reads a CSV or XLSX file. Skips titles above the header, empty rows and repeated headers. */
export async function readTable(
  file: Buffer,
  encoding: Encoding,
  columns: Column[],
): Promise<Table> {
  const sheetRows = await readSheetRows(file, encoding, columns);
  const headerRow = findHeaderRow(sheetRows, columns);
  if (!headerRow) throw createMissingHeaderError(columns);
  const bodyRows = sheetRows.slice(sheetRows.indexOf(headerRow) + 1);
  if (bodyRows.length > MAX_ROW_COUNT)
    throw new ImportFileError(fileProblems.tooManyRows, { limit: MAX_ROW_COUNT });
  const rows = bodyRows.filter(({ cells }) =>
    headerRow.cells.some((header, index) => header !== cells[index]),
  );
  if (rows.length === 0) throw new ImportFileError(fileProblems.noRows);
  return { headers: readHeaders(headerRow, columns), rows };
}
