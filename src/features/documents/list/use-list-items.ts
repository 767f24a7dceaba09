import { startOfDay } from "date-fns/startOfDay";
import { useMemo } from "react";

import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectFileSizes } from "@/sync/files/files-slice";
import { selectDocuments } from "@/sync/views/row-selectors";

import {
  type DocumentFilter,
  groupDocuments,
  type ListItem,
  matchesFilter,
  sortDocuments,
} from "./list-rules";

const NO_FILES = {};

export function useListItems(
  filter: DocumentFilter,
  fixedTimes: ReadonlyMap<string, string>,
): ListItem[] {
  const documents = useAppSelector(selectDocuments);
  // Only this filter depends on the files, so a download does not rebuild the other lists.
  const sizesByHash = useAppSelector((state) =>
    filter === "downloaded" ? selectFileSizes(state) : NO_FILES,
  );
  const dayStartMs = startOfDay(useNow()).getTime();
  const rows = useMemo(
    () => sortDocuments(documents.values(), fixedTimes),
    [documents, fixedTimes],
  );
  return useMemo(() => {
    if (filter === "recent") return groupDocuments(rows, dayStartMs);
    return rows
      .map(({ document }) => document)
      .filter((document) => matchesFilter(document, filter, sizesByHash));
  }, [rows, filter, sizesByHash, dayStartMs]);
}
