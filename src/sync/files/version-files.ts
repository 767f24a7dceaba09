import type { Assignment } from "@/api/generated/types.gen";

import type { LocalDocument, LocalVersion } from "../views/local-rows";

/** `storageKey` is null until the gateway has confirmed the upload. */
export type VersionFile = Pick<LocalVersion, "hashSha256" | "sizeBytes" | "storageKey">;

/** A formalised version is readable offline only together with its view. */
export function listVersionFiles(version: LocalVersion): VersionFile[] {
  return version.formalizedView ? [version, version.formalizedView] : [version];
}

export function listLatestFiles(document: LocalDocument): VersionFile[] {
  return document.versions.slice(-1).flatMap(listVersionFiles);
}

export function listAttachedDocumentIds({ attachmentRefs }: Assignment): string[] {
  return attachmentRefs.filter(({ kind }) => kind === "document").map(({ refId }) => refId);
}
