import { useAppSelector } from "@/state/app-state-provider";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocuments } from "@/sync/views/row-selectors";

export function useStoredDocument(documentId: string): LocalDocument | undefined {
  const document = useAppSelector((state) => selectDocuments(state).get(documentId));
  return document?.deleted ? undefined : document;
}
