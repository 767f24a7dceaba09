import { createSelector } from "@reduxjs/toolkit";

import { getItemFile } from "../outbox/outbox-item";
import { selectOutboxItems } from "../outbox/outbox-slice";
import type { RootState } from "../store";
import type { LocalDocument } from "../views/local-rows";
import { selectDocuments } from "../views/row-selectors";
import type { FileContext } from "./file-context";
import { selectOpenAssignments } from "./file-selectors";
import { pinnedVersionsValue } from "./file-settings";
import { selectIsFileStored } from "./files-slice";
import {
  listAttachedDocumentIds,
  listLatestFiles,
  listVersionFiles,
  type VersionFile,
} from "./version-files";

/** The files that the device should hold, by reason. */
export type OfflineFiles = {
  /** Versions that the user downloaded on purpose. */
  pinned: VersionFile[];
  /** Attachments of open assignments, then the latest versions of pinned documents. */
  related: VersionFile[];
  favourite: VersionFile[];
};

function findDocuments(state: RootState, documentIds: readonly string[]): LocalDocument[] {
  const documents = selectDocuments(state);
  return [...new Set(documentIds)].flatMap((id) => documents.get(id) ?? []);
}

export function listPinnedDocuments(state: RootState): LocalDocument[] {
  return findDocuments(state, Object.values(pinnedVersionsValue.selectValue(state)));
}

const selectFavouriteDocuments = createSelector([selectDocuments], (documents) =>
  [...documents.values()].filter((row) => row.favourite && !row.deleted),
);

export function listOfflineFiles(state: RootState): OfflineFiles {
  const pinnedVersions = pinnedVersionsValue.selectValue(state);
  const pinnedDocuments = listPinnedDocuments(state);
  const attachedIds = selectOpenAssignments(state).flatMap(listAttachedDocumentIds);
  return {
    pinned: pinnedDocuments
      .flatMap(({ versions }) => versions.filter(({ id }) => id in pinnedVersions))
      .flatMap(listVersionFiles),
    related: [...findDocuments(state, attachedIds), ...pinnedDocuments].flatMap(listLatestFiles),
    favourite: selectFavouriteDocuments(state).flatMap(listLatestFiles),
  };
}

export function listUnsentHashes(state: RootState): string[] {
  return selectOutboxItems(state).flatMap((item) => getItemFile(item)?.hashSha256 ?? []);
}

/** Files that are never removed: unsent, in use, or the newest stored version of a favourite. */
export function getProtectedHashes({ store, leases }: FileContext): Set<string> {
  const state = store.getState();
  const favouriteFiles = selectFavouriteDocuments(state).flatMap(({ versions }) =>
    versions
      .filter(({ hashSha256 }) => selectIsFileStored(state, hashSha256))
      .slice(-1)
      .flatMap(listVersionFiles),
  );
  const files = [...leases, ...favouriteFiles];
  return new Set([...listUnsentHashes(state), ...files.map(({ hashSha256 }) => hashSha256)]);
}

/** Files that are evicted only after all those that were merely viewed. */
export function getPreferredHashes(state: RootState): Set<string> {
  const { pinned, related } = listOfflineFiles(state);
  return new Set([...pinned, ...related].map(({ hashSha256 }) => hashSha256));
}
