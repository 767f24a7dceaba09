import { findDocuments, getDocumentIndex } from "@/features/documents/search/document-index";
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

describe("after one document has changed", () => {
  const rows = [
    buildDocument({ id: "old", name: "Lease draft", updatedAt: "2020-01-01T00:00:00.000Z" }),
    buildDocument({ id: "new", name: "Lease final", updatedAt: "2021-01-01T00:00:00.000Z" }),
  ];
  // More rows than the index keeps as changes, so these become its base.
  const otherRows = Array.from({ length: 600 }, () => buildDocument({ name: "Memo" }));
  const table = new Map([...rows, ...otherRows].map((row) => [row.id, row]));

  function changeOldDocument(change: object) {
    const previousIndex = getDocumentIndex(table, employees);
    const changedTable = new Map(table).set("old", { ...rows[0]!, ...change });
    return { previousIndex, index: getDocumentIndex(changedTable, employees) };
  }

  it("keeps the base segment", () => {
    const { previousIndex, index } = changeOldDocument({ favourite: true });

    expect(index.base).toBe(previousIndex.base);
  });

  it.each([
    ["an opening", { lastOpenedAt: "2022-01-01T00:00:00.000Z" }, "lease", ["old", "new"]],
    ["a rename, by the old name", { name: "Rent" }, "lease", ["new"]],
    ["a rename, by the new name", { name: "Rent" }, "rent", ["old"]],
    ["a deletion", { deleted: true }, "lease", ["new"]],
  ])("follows %s", (_name, change, query, expectedIds) => {
    const { index } = changeOldDocument(change);

    expect(findDocuments(index, parseSearchQuery(query), 5).rows.map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});
