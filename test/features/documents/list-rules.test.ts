import { groupDocuments, sortDocuments } from "@/features/documents/list/list-rules";

import { buildDocument } from "../../../dev/fake-gateway/row-builders";

const NOW_MS = new Date(2027, 0, 20, 12).getTime();

function listItemNames(...documents: ReturnType<typeof buildDocument>[]) {
  const rows = sortDocuments(documents);
  return groupDocuments(rows, NOW_MS).map((item) => ("id" in item ? item.id : item.groupName));
}

it.each([
  [new Date(2027, 0, 20, 0, 0), "today"],
  [new Date(2027, 0, 19, 23, 59), "yesterday"],
  [new Date(2027, 0, 14, 0, 0), "week"],
  [new Date(2027, 0, 13, 23, 59), "month"],
  [new Date(2026, 11, 21, 23, 59), "earlier"],
])("groups a change at %s by the device's day", (time, groupName) => {
  const document = buildDocument({ id: "a", updatedAt: time.toISOString() });

  expect(listItemNames(document)).toEqual([groupName, "a"]);
});

it("puts an old document first once it is opened", () => {
  const lastOpenedAt = new Date(NOW_MS).toISOString();
  const opened = buildDocument({ id: "a", updatedAt: "2020-01-01T00:00:00.000Z", lastOpenedAt });
  const changed = buildDocument({ id: "b", updatedAt: "2021-01-01T00:00:00.000Z" });

  expect(listItemNames(changed, opened)).toEqual(["today", "a", "earlier", "b"]);
});

it("leaves out deleted documents", () => {
  expect(listItemNames(buildDocument({ deleted: true }))).toEqual([]);
});
