import { buildSearchIndex, findMatches } from "@/lib/search-index";
import { createSearchEntry, matchesSearchTerms, parseSearchQuery } from "@/lib/search-matching";

const NAMES = ["Договор поставки", "Счёт-фактура", "Supply contract", "Акт 😀", "Приказ № 5"];
const AUTHORS = ["Игорь Семёнов", "Anna Belova", "Ольга Новикова"];

const entries = Array.from({ length: 1000 }, (_, index) =>
  createSearchEntry(
    [NAMES[index % NAMES.length] ?? "", AUTHORS[index % AUTHORS.length] ?? ""],
    index % 7 === 0 ? null : `ВХ-2027/${index}`,
  ),
);
const index = buildSearchIndex(entries, (entry) => entry);

it.each(["д", "ОГОВ", "семенов счет", "bx-2027/31", "2027/999", "😀", "anna 5", "ъ", "ововов"])(
  "finds the same rows as a scan for %j",
  (query) => {
    const terms = parseSearchQuery(query);

    expect(findMatches(index, terms, Infinity).rows).toEqual(
      entries.filter((entry) => matchesSearchTerms(entry, terms)),
    );
  },
);

it.each([
  [199, true],
  [200, false],
])("with limit %i of 200 matches reports hasMore %s", (limit, hasMore) => {
  const matches = findMatches(index, parseSearchQuery("договор"), limit);

  expect([matches.rows.length, matches.hasMore]).toEqual([limit, hasMore]);
});

it("finds nothing for an empty query", () => {
  expect(findMatches(index, [], 10).rows).toEqual([]);
});
