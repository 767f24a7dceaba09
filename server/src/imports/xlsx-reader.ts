import readXlsxFile, { type Sheet } from "read-excel-file/node";

import { ImportFileError } from "./import-file-error.js";
import { fileProblems } from "./import-problems.messages.js";
import {
  type Column,
  createMissingHeaderError,
  findHeaderRow,
  hasText,
  type SheetRow,
} from "./table-header.js";
import { repackWithinLimits } from "./workbook-limits.js";

const EXCEL_SIGNIFICANT_DIGITS = 15;

function formatCell(value: Sheet["data"][number][number]): string {
  if (value instanceof Date) return value.toISOString().replace("T00:00:00.000Z", "");
  if (typeof value === "number") return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  return String(value ?? "");
}

async function readSheets(file: Buffer): Promise<{ name: string; rows: SheetRow[] }[]> {
  try {
    const sheets = await readXlsxFile(await repackWithinLimits(file));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
        .filter(({ cells }) => hasText(cells)),
    }));
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError(fileProblems.damagedWorkbook, {}, error);
  }
}

/** Reads the one sheet that has a header with `columns`. */
export async function readXlsxRows(file: Buffer, columns: Column[]): Promise<SheetRow[]> {
  const sheets = (await readSheets(file)).filter(({ rows }) => findHeaderRow(rows, columns));
  if (sheets.length === 0) throw createMissingHeaderError(columns);
  if (sheets.length > 1) {
    throw new ImportFileError(fileProblems.severalSheets, {
      sheets: sheets.map(({ name }) => name).join(", "),
    });
  }
  return sheets[0].rows;
}
