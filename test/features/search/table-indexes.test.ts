import { findDocuments, getDocumentIndex } from "@/features/search/table-indexes";
import { parseSearchQuery } from "@/lib/search-matching";

import { buildDocument } from "../../../dev/fake-gateway/row-builders";

const employees = new Map();
const documents = new Map(
  [
    buildDocument({ regNumber: "Д-1", updatedAt: "2020-01-01T00:00:00.000Z" }),
    buildDocument({ regNumber: "Д-10", updatedAt: "2021-01-01T00:00:00.000Z" }),
    buildDocument({ regNumber: "Д-11", updatedAt: "2022-01-01T00:00:00.000Z" }),
  ].map((document) => [document.id, document]),
);

it("puts the exact number before more recent matches", () => {
  const { rows } = findDocuments(
    getDocumentIndex(documents, employees),
    parseSearchQuery("д-1"),
    2,
  );

  expect(rows.map(({ regNumber }) => regNumber)).toEqual(["Д-1", "Д-11"]);
});

it("builds the index once for a table", () => {
  expect(getDocumentIndex(documents, employees)).toBe(getDocumentIndex(documents, employees));
});
