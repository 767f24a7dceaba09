import { ImportFileError } from "./import-file-error.js";
import { HEADER_SEARCH_ROW_COUNT } from "./import-limits.js";
import { fileProblems } from "./import-problems.messages.js";

/** A non-empty row, numbered as a spreadsheet shows it. */
export type SheetRow = { rowNumber: number; cells: string[] };

/** `key` is also the English header. `aliases` are lower-case, with the Russian header first. */
export type Column = { key: string; aliases: string[]; isRequired: boolean };

/** Ignores case, punctuation such as a required mark, and a remark in brackets. */
export function findColumn(columns: Column[], header: string): Column | undefined {
  const name = header
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\([^()]*\)/, "")
    .replaceAll(/[^\p{L}\p{N}]/gu, "");
  return columns.find(({ key, aliases }) => key === name || aliases.includes(name));
}

export function findHeaderRow(rows: SheetRow[], columns: Column[]): SheetRow | undefined {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(({ cells }) => {
    const foundColumns = new Set(cells.map((cell) => findColumn(columns, cell)));
    return columns.every((column) => !column.isRequired || foundColumns.has(column));
  });
}

export function createMissingHeaderError(columns: Column[]): ImportFileError {
  const requiredColumns = columns.filter(({ isRequired }) => isRequired);
  return new ImportFileError(fileProblems.noHeader, {
    columns: requiredColumns.map(({ key }) => key).join(", "),
    columnsInRussian: requiredColumns.map(({ aliases }) => aliases[0]).join(", "),
  });
}

export function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== "");
}
