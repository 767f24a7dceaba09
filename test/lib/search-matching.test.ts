import {
  createSearchEntry,
  findHighlightRanges,
  matchesSearchTerms,
  parseSearchQuery,
} from "@/lib/search-matching";

import { cases, documents } from "../../server/test/search/search-cases.json";

function listHighlights(text: string, query: string, field?: "number") {
  return findHighlightRanges(text, parseSearchQuery(query), field).map(({ start, end }) =>
    text.slice(start, end),
  );
}

describe("matchesSearchTerms", () => {
  it.each(cases)("$rule", ({ query, expectedIds }) => {
    const terms = parseSearchQuery(query);

    const matches = documents.filter(({ name, authorName, regNumber }) =>
      matchesSearchTerms(createSearchEntry([name, authorName], regNumber), terms),
    );

    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe("findHighlightRanges", () => {
  it("returns the original spelling in text order", () => {
    expect(listHighlights("Пётр Семёнов", "семен петр")).toEqual(["Пётр", "Семён"]);
  });

  it("merges overlapping matches", () => {
    expect(listHighlights("Договор", "дого овор")).toEqual(["Договор"]);
  });

  it("keeps offsets after characters that change length when normalised", () => {
    expect(listHighlights("📎 № 5 второи\u0306 том", "второй")).toEqual(["второи\u0306"]);
  });

  it("highlights lookalikes in a registration number", () => {
    expect(listHighlights("ОР-112", "op-1", "number")).toEqual(["ОР-1"]);
  });
});
