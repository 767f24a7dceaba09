import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import { listLatestFiles } from "@/sync/files/version-files";
import type { LocalDocument } from "@/sync/views/local-rows";

export const DOCUMENT_FILTERS = ["recent", "favourites", "downloaded", "drafts"] as const;

export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

/** Each group starts this many days before today. */
const GROUP_DAY_COUNTS = [
  ["today", 0],
  ["yesterday", 1],
  ["week", 6],
  ["month", 29],
] as const;

type GroupName = (typeof GROUP_DAY_COUNTS)[number][0] | "earlier";

export type DatedDocument = { document: LocalDocument; time: string };

export type ListItem = LocalDocument | { groupName: GroupName };

/** When the document was last opened by the user or changed by anyone. */
export function getActivityTime({ lastOpenedAt, updatedAt }: LocalDocument): string {
  return lastOpenedAt !== null && lastOpenedAt > updatedAt ? lastOpenedAt : updatedAt;
}

/** Newest first, without deleted rows. `fixedTimes` overrides the activity time by document id. */
export function sortDocuments(
  documents: Iterable<LocalDocument>,
  fixedTimes?: ReadonlyMap<string, string>,
): DatedDocument[] {
  const rows: DatedDocument[] = [];
  for (const document of documents) {
    if (document.deleted) continue;
    rows.push({ document, time: fixedTimes?.get(document.id) ?? getActivityTime(document) });
  }
  return rows.sort((first, second) => {
    if (first.time === second.time) return first.document.id < second.document.id ? -1 : 1;
    return first.time < second.time ? 1 : -1;
  });
}

export function matchesFilter(
  document: LocalDocument,
  filter: Exclude<DocumentFilter, "recent">,
  sizesByHash: Readonly<Record<string, number>>,
): boolean {
  if (filter === "favourites") return document.favourite;
  if (filter === "drafts") return document.status === "draft";
  return listLatestFiles(document).every(({ hashSha256 }) => hashSha256 in sizesByHash);
}

/** Puts a header before the first row of each period. `rows` must be sorted newest first. */
export function groupDocuments(rows: readonly DatedDocument[], nowMs: number): ListItem[] {
  const groups = GROUP_DAY_COUNTS.map(([name, dayCount]) => ({
    name,
    startTime: subDays(startOfDay(nowMs), dayCount).toISOString(),
  }));
  const items: ListItem[] = [];
  let previousName: GroupName | null = null;
  for (const { document, time } of rows) {
    const groupName = groups.find(({ startTime }) => time >= startTime)?.name ?? "earlier";
    if (groupName !== previousName) items.push({ groupName });
    previousName = groupName;
    items.push(document);
  }
  return items;
}
