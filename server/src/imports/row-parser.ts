import { setImmediate } from "node:timers/promises";

import { bindValues, type Message } from "../localization/message.js";
import { rowProblems } from "./import-problems.messages.js";
import type { SheetRow } from "./table-header.js";
import { cleanCell, type Header, type Table } from "./table-reader.js";

export const MAX_REPORTED_ERROR_COUNT = 200;
const ROWS_PER_TICK = 2000;
const MAX_QUOTED_LENGTH = 60;
const DAMAGED_VALUE = /\uFFFD|[^\P{Cc}\n]|^\d([.,]\d+)?E\+\d\d$|^#(N\/A|Н\/Д|[\p{Lu}/0]+[!?])$/u;

export type RowError = { rowNumber: number; column: string; message: Message };
export type CellError = { key: string; message: Message };
export type NumberedRow<Row> = { rowNumber: number; row: Row };
export type ParsedRows<Row> = { rows: NumberedRow<Row>[]; errors: RowError[] };

export type RowFormat<Row> = {
  /** `values` is keyed by column key, or by header text for an unknown column. */
  parseRow: (values: Map<string, string>) => Row | CellError[];
  /** The key and value of the cell that no two rows may share. */
  getIdentity: (row: Row) => [key: string, value: string];
  usesUnknownColumns: boolean;
};

export function quoteValue(message: Message, value: string): Message {
  return bindValues(message, { value: value.slice(0, MAX_QUOTED_LENGTH) });
}

function readValues(
  headers: Header[],
  { cells }: SheetRow,
  usesUnknownColumns: boolean,
): Map<string, string> | CellError[] {
  const values = new Map<string, string>();
  for (const [index, cell] of cells.entries()) {
    const header = headers.at(index);
    if (header?.text && !header.column && !usesUnknownColumns) continue;
    const value = cleanCell(cell);
    const key = header?.column?.key ?? header?.text ?? "";
    // An unnamed first column holds row numbers, and no unquoted separator can produce it.
    if (!key && value && index > 0)
      return [{ key, message: quoteValue(rowProblems.extraCells, value) }];
    if (DAMAGED_VALUE.test(value))
      return [{ key, message: quoteValue(rowProblems.damagedValue, value) }];
    if (key) values.set(key, value);
  }
  const missingColumn = headers
    .slice(cells.length)
    .find(({ column }) => column?.isRequired)?.column;
  return missingColumn ? [{ key: missingColumn.key, message: rowProblems.missingCells }] : values;
}

/** Stops at `MAX_REPORTED_ERROR_COUNT` errors. */
export async function parseRows<Row>(
  { headers, rows }: Table,
  format: RowFormat<Row>,
): Promise<ParsedRows<Row>> {
  const parsed: ParsedRows<Row> = { rows: [], errors: [] };
  const rowNumbersByIdentity = new Map<string, number>();
  const addError = (rowNumber: number, { key, message }: CellError): void => {
    const column = headers.find((header) => header.column?.key === key)?.text ?? key;
    parsed.errors.push({ rowNumber, column, message });
  };
  for (const [index, sheetRow] of rows.entries()) {
    if (parsed.errors.length >= MAX_REPORTED_ERROR_COUNT) break;
    if (index % ROWS_PER_TICK === 0) await setImmediate();
    const { rowNumber } = sheetRow;
    const values = readValues(headers, sheetRow, format.usesUnknownColumns);
    const row = Array.isArray(values) ? values : format.parseRow(values);
    if (Array.isArray(row)) {
      for (const error of row) addError(rowNumber, error);
      continue;
    }
    const [key, value] = format.getIdentity(row);
    const firstRowNumber = rowNumbersByIdentity.get(`${key}:${value}`);
    if (firstRowNumber) {
      addError(rowNumber, {
        key,
        message: bindValues(rowProblems.duplicate, { value, row: String(firstRowNumber) }),
      });
      continue;
    }
    rowNumbersByIdentity.set(`${key}:${value}`, rowNumber);
    parsed.rows.push({ rowNumber, row });
  }
  return parsed;
}
