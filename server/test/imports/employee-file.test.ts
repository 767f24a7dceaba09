import { fileURLToPath } from "node:url";

import { strToU8, zipSync } from "fflate";
import writeXlsxFile from "write-excel-file/node";

import { readEmployeeFile } from "../../src/imports/employee-file.js";
import { runCli } from "../support/cli.js";

const HEADER = "login,name,department\n";
const ANNA = { login: "anna", name: "Анна Белова", department: "Склад, цех" };

function readFile(content: string | Uint8Array) {
  return readEmployeeFile(Buffer.from(content), "utf-8");
}

/** One megabyte of zeros, whose central directory entry claims `declaredBytes`. */
function buildArchive(declaredBytes: number) {
  const archive = Buffer.from(zipSync({ "xl/a.xml": new Uint8Array(1024 * 1024) }));
  archive.writeUInt32LE(declaredBytes, archive.indexOf("504b0102", "hex") + 24);
  return archive;
}

it.each([
  ["commas", `${HEADER}anna,Анна Белова,"Склад, цех"`],
  ["semicolons, a BOM and CRLF", "\uFEFFlogin;name;department\r\nanna;Анна Белова;Склад, цех\r\n"],
  ["tabs", "login\tname\tdepartment\nanna\tАнна Белова\tСклад, цех"],
  ["Russian headers in another order and case", "ОТДЕЛ;Ф.И.О.;Логин*\nСклад, цех;Анна Белова;anna"],
  [
    "a title and empty rows",
    "Штат, январь\n\n;;\nlogin;name;department\n;;\nanna;Анна Белова;Склад, цех\n\n",
  ],
  ["stray spaces", 'login, name, department\n Anna , Анна\u00A0 Белова, "Склад, цех"'],
])("reads a file with %s", async (_name, content) => {
  expect(await readFile(content)).toMatchObject({ rows: [ANNA], errors: [] });
});

it("reads a workbook with a title, a numeric login and a Boolean", async () => {
  const workbook = await writeXlsxFile([
    ["Staff"],
    ["Login", "Name", "Department", "Active"],
    [1024, "Anna", "Legal", false],
  ]).toBuffer();

  expect((await readFile(workbook)).rows).toEqual([
    { login: "1024", name: "Anna", department: "Legal", active: false },
  ]);
});

it("reads windows-1251 when it is chosen", async () => {
  const file = Buffer.from(`${HEADER}anna,\xC0\xED\xED\xE0,IT`, "latin1");

  expect((await readEmployeeFile(file, "windows-1251")).rows[0].name).toBe("Анна");
});

it.each([
  ["a repeated login", `${HEADER}a,A,IT\nA,B,IT`, 3],
  ["an unquoted separator", `${HEADER}a,Smith, John,IT`, 2],
  ["a control character", `${HEADER}a,\u001B[32mA,IT`, 2],
  ["a short row", `${HEADER}a,A`, 2],
  ["a number that Excel rounded", `${HEADER}1.23E+11,A,IT`, 2],
  ["rows joined by stray quotes", `${HEADER}a,A,"IT\nb,B,IT"`, 2],
  ["an unknown word in active", "login,name,department,active\na,A,IT,maybe", 2],
])("reports the row with %s", async (_name, content, rowNumber) => {
  expect((await readFile(content)).errors).toMatchObject([{ rowNumber }]);
});

it.each([
  [
    "another encoding",
    () => Buffer.from(`${HEADER}a,\xC0\xED,IT`, "latin1"),
    /not utf-8.*windows-1251/,
  ],
  ["no header", () => "a,A,IT", /login, name, department/],
  ["an unclosed quote", () => `${HEADER}a,"A,IT`, /row 2 is never closed/],
  ["200,001 rows", () => HEADER + "a,A,IT\n".repeat(200_001), /more than 200,000 rows/],
  ["a zip bomb", () => buildArchive(201 * 1024 * 1024), /unpacks to more than 200 MB/],
  ["a zip bomb that understates its size", () => buildArchive(100), /not a readable XLSX/],
  [
    "a very distant cell",
    () => zipSync({ "xl/a.xml": strToU8('<c r="XFD100000"><v>1</v></c>') }),
    /spans more than/,
  ],
])("refuses a file with %s", async (_name, createFile, message) => {
  await expect(readFile(createFile())).rejects.toThrow(message);
});

it("prints the rows of a dry run without a database", async () => {
  const path = fileURLToPath(new URL("fixtures/employees.csv", import.meta.url));

  const { stdout } = await runCli(["employees:import", path, "--dry-run"]);

  expect(JSON.parse(stdout)).toContainEqual({
    login: "007",
    name: "Пётр Ёлкин",
    department: "Склад №2",
    position: "Кладовщик",
    active: false,
  });
});

it("refuses a name that is split between columns", async () => {
  await expect(readFile("Логин;Фамилия;Имя;Отдел\nanna;Белова;Анна;Склад")).rejects.toThrow(
    "split between the columns “Фамилия” and “Имя”",
  );
});
