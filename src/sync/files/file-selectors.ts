import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import type { RootState } from "../store";
import type { LocalVersion } from "../views/local-rows";
import {
  selectAssignments,
  selectConfirmedAssignments,
  selectDocuments,
} from "../views/row-selectors";
import { type DownloadFailure, selectFileSizes, selectIsFileStored } from "./files-slice";
import { listAttachedDocumentIds, listLatestFiles, listVersionFiles } from "./version-files";

export type DownloadState = "notDownloaded" | "downloading" | "downloaded" | DownloadFailure;

const KEEP_LAST_RESULT = { memoize: lruMemoize, argsMemoize: lruMemoize };

export function selectDownloadState(state: RootState, version: LocalVersion): DownloadState {
  const missingFile = listVersionFiles(version).find(
    (file) => !selectIsFileStored(state, file.hashSha256),
  );
  if (!missingFile) return "downloaded";
  const download = state.files.downloadsByHash[missingFile.hashSha256];
  return download ? (download.failure ?? "downloading") : "notDownloaded";
}

/** From 0 to 1. */
export function selectDownloadFraction(state: RootState, version: LocalVersion): number {
  const { sizesByHash, downloadsByHash } = state.files;
  let receivedBytes = 0;
  let totalBytes = 0;
  for (const { hashSha256, sizeBytes } of listVersionFiles(version)) {
    receivedBytes += sizesByHash[hashSha256] ?? downloadsByHash[hashSha256]?.receivedBytes ?? 0;
    totalBytes += sizeBytes;
  }
  return totalBytes === 0 ? 0 : receivedBytes / totalBytes;
}

export const selectCacheSizeBytes = createSelector(
  [selectFileSizes],
  (sizesByHash) => Object.values(sizesByHash).reduce((total, sizeBytes) => total + sizeBytes, 0),
  KEEP_LAST_RESULT,
);

export const selectOpenAssignments = createSelector(
  [selectAssignments],
  (assignments) => [...assignments.values()].filter(({ state }) => state !== "completed"),
  KEEP_LAST_RESULT,
);

/** The assignments whose attached documents all have their latest version stored. */
const selectReadyAssignmentIds = createSelector(
  [selectConfirmedAssignments, selectDocuments, selectFileSizes],
  (assignments, documents, sizesByHash) => {
    function isDocumentStored(documentId: string): boolean {
      const document = documents.get(documentId);
      if (!document) return false;
      return listLatestFiles(document).every((file) => file.hashSha256 in sizesByHash);
    }
    const readyAssignments = [...assignments.values()].filter(
      (assignment) =>
        assignment.state !== "completed" &&
        listAttachedDocumentIds(assignment).every(isDocumentStored),
    );
    return new Set(readyAssignments.map(({ id }) => id));
  },
  KEEP_LAST_RESULT,
);

/** A decision only counts again: it changes no attachment. */
export const selectOfflineReadiness = createSelector(
  [selectOpenAssignments, selectReadyAssignmentIds],
  (assignments, readyIds) => ({
    readyCount: assignments.filter(({ id }) => readyIds.has(id)).length,
    openCount: assignments.length,
  }),
  KEEP_LAST_RESULT,
);
