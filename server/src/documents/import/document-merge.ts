import { isDeepStrictEqual } from "node:util";

import type { FileUpload } from "../../files/files.tables.js";
import { ProblemError } from "../../problems/problem-error.js";
import { createSearchText, normalizeSearchNumber } from "../../search/search-text.js";
import type { DocumentRow, DocumentVersionRow } from "../documents.tables.js";
import { mergeFieldValues } from "../field-values.js";
import { getUploadedContent } from "../version-content.js";
import type { ImportedDocument } from "./document-import.schemas.js";

export type ImportState = {
  documents: Map<string, DocumentRow>;
  versions: Map<string, DocumentVersionRow[]>;
  uploads: Map<string, FileUpload>;
  getAuthorName: (authorId: string) => string;
  now: Date;
};

type DocumentWrite = { row: DocumentRow; newVersions: DocumentVersionRow[] };

function listNewVersions(input: ImportedDocument, state: ImportState): DocumentVersionRow[] {
  const storedVersions = state.versions.get(input.id) ?? [];
  const defaultCreatedAt = (storedVersions.length === 0 && input.createdAt) || state.now;
  return input.versions
    .filter(({ id }) => !storedVersions.some((version) => version.id === id))
    .map(({ uploadId, ...version }, index) => ({
      ...version,
      ...getUploadedContent(state.uploads, uploadId ?? version.id),
      documentId: input.id,
      number: storedVersions.length + index + 1,
      authorId: version.authorId ?? input.authorId,
      createdAt: new Date(version.createdAt ?? defaultCreatedAt),
    }));
}

/** Applies the back end's input to the stored document. Returns null if nothing changes. */
export function mergeDocument(input: ImportedDocument, state: ImportState): DocumentWrite | null {
  const stored = state.documents.get(input.id);
  const newVersions = listNewVersions(input, state);
  const latestVersion = newVersions.at(-1) ?? state.versions.get(input.id)?.at(-1);
  if (!latestVersion) {
    const details = { documentId: input.id, field: "versions" };
    throw new ProblemError("invalid_request", `New document ${input.id} has no versions`, details);
  }
  const regNumber = input.regNumber ?? stored?.regNumber ?? null;
  // A document never returns to draft: its author could then delete a signed or attached one.
  const status = input.status === "draft" ? (stored?.status ?? "draft") : input.status;
  const row: DocumentRow = {
    id: input.id,
    typeId: input.typeId,
    name: input.name,
    regNumber,
    authorId: input.authorId,
    isFormalized: latestVersion.viewHashSha256 !== null,
    isOrganisationWide: input.isOrganisationWide ?? stored?.isOrganisationWide ?? false,
    status: status ?? stored?.status ?? "active",
    deleted: stored?.deleted ?? false,
    createdAt: stored?.createdAt ?? new Date(input.createdAt ?? state.now),
    updatedAt: stored?.updatedAt ?? latestVersion.createdAt,
    searchText: createSearchText(input.name, state.getAuthorName(input.authorId)),
    searchNumber: normalizeSearchNumber(regNumber ?? ""),
    fields: mergeFieldValues(stored?.fields ?? {}, input.fields),
  };
  if (!stored) return { row, newVersions };
  if (newVersions.length === 0 && isDeepStrictEqual(row, stored)) return null;
  return { row: { ...row, updatedAt: state.now }, newVersions };
}
