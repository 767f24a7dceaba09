import { getSafeFileName } from "@/features/files/safe-file-name";

it.each([
  ["Договор № 5.docx", "Договор № 5.docx"],
  ["Д-2027/014.pdf", "Д-2027_014.pdf"],
  ["../../content/a.txt", "_.._content_a.txt"],
  ["..", "document"],
  [`${"я".repeat(250)}.pdf`, `${"я".repeat(60)}.pdf`],
])("turns %s into one path segment", (fileName, expectedName) => {
  expect(getSafeFileName(fileName)).toBe(expectedName);
});
