import { findRecords } from "@/features/directory/directory-search";
import { parseSearchQuery } from "@/lib/search-matching";

import { buildRecord } from "../../../dev/fake-gateway/row-builders";

const directories = [
  { name: "Banks", records: [buildRecord({ title: "North Bank" })] },
  {
    name: "Sites",
    records: [buildRecord({ title: "North yard" }), buildRecord({ title: "North depot" })],
  },
];

it("lists matches by directory and title", () => {
  const { rows } = findRecords(directories, parseSearchQuery("north"), 3);

  expect(rows.map(({ title }) => title)).toEqual(["North Bank", "North depot", "North yard"]);
});

it("reports matches in a later directory that are past the limit", () => {
  expect(findRecords(directories, parseSearchQuery("north"), 1)).toMatchObject({
    rows: [{ title: "North Bank" }],
    hasMore: true,
  });
});
