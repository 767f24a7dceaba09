import { type EmployeeFields, employeeFieldsSchema } from "../employees/employees.schemas.js";
import { describeIssue } from "../localization/validation-messages.js";
import type { Encoding } from "./csv-reader.js";
import { ImportFileError } from "./import-file-error.js";
import { fileProblems, rowProblems } from "./import-problems.messages.js";
import { type CellError, parseRows, quoteValue, type RowError } from "./row-parser.js";
import type { Column } from "./table-header.js";
import { type Header, readTable } from "./table-reader.js";

const COLUMNS: Column[] = [
  {
    key: "login",
    aliases: ["логин", "имяпользователя", "учётнаязапись", "учетнаязапись", "username"],
    isRequired: true,
  },
  { key: "name", aliases: ["фио", "имя", "полноеимя", "сотрудник", "fullname"], isRequired: true },
  { key: "department", aliases: ["подразделение", "отдел", "департамент"], isRequired: true },
  { key: "position", aliases: ["должность", "jobtitle"], isRequired: false },
  {
    key: "active",
    aliases: ["активен", "активна", "активный", "активность", "работает", "isactive"],
    isRequired: false,
  },
];
const TRUE_TEXT = /^(true|t|yes|y|1|1[.,]0+|active|истина|да|д|активен|активна|работает|\+)$/i;
const FALSE_TEXT =
  /^(false|f|no|n|0|0[.,]0+|inactive|ложь|нет|н|неактивен|неактивна|уволен|уволена)$/i;
/** A line break followed by separators: a stray quotation mark has joined rows. */
const MERGED_ROWS = /\n[^,;\t\n]*[,;\t].*[,;\t]/;

const GIVEN_NAME_HEADER = /^(имя|name)[ *]*$/i;
const SURNAME_HEADER = /^(фамилия|surname|(last|family)[ _]?name)[ *]*$/i;

export type EmployeeFile = { rows: EmployeeFields[]; errors: RowError[]; ignoredColumns: string[] };

function parseEmployee(values: Map<string, string>): EmployeeFields | CellError[] {
  const errors: CellError[] = [];
  const fields: Record<string, string | boolean> = {};
  for (const [key, value] of values) {
    if (MERGED_ROWS.test(value)) errors.push({ key, message: rowProblems.mergedRows });
    if (key !== "active") fields[key] = value.replaceAll(/\s+/g, " ");
    else if (TRUE_TEXT.test(value) || FALSE_TEXT.test(value)) fields[key] = TRUE_TEXT.test(value);
    else if (value !== "") errors.push({ key, message: quoteValue(rowProblems.notBoolean, value) });
  }
  const { data, error } = employeeFieldsSchema.safeParse(fields);
  for (const issue of error?.issues ?? [])
    errors.push({ key: String(issue.path[0]), message: describeIssue(issue) });
  return data && errors.length === 0 ? data : errors;
}

/** Beside a surname column, "Name" holds only the given name. */
function assertWholeName(headers: Header[]): void {
  const first = headers.find(({ text }) => SURNAME_HEADER.test(text))?.text;
  const second = headers.find(({ text }) => GIVEN_NAME_HEADER.test(text))?.text;
  if (first && second) throw new ImportFileError(fileProblems.splitName, { first, second });
}

export async function readEmployeeFile(file: Buffer, encoding: Encoding): Promise<EmployeeFile> {
  const table = await readTable(file, encoding, COLUMNS);
  assertWholeName(table.headers);
  const { rows, errors } = await parseRows(table, {
    parseRow: parseEmployee,
    getIdentity: ({ login }) => ["login", login],
    usesUnknownColumns: false,
  });
  const ignoredColumns = table.headers
    .filter(({ text, column }) => text && !column)
    .map(({ text }) => text);
  return { rows: rows.map(({ row }) => row), errors, ignoredColumns };
}
