import { z } from "zod";

import { LIMITS } from "@/api/limits";
import type { Adapters } from "@/platform/adapters";
import type { PickedFile } from "@/platform/file-picker";
import { FileTooLargeError } from "@/sync/files/import-file";
import type { RootState } from "@/sync/store";
import { defineStoredValue } from "@/sync/stored-values/definitions";
import { selectDocuments } from "@/sync/views/row-selectors";

import { editedInputSchema } from "../fields/card-entries";

/** Outside the file cache, so that eviction and Clear leave a draft's file alone. */
export const DRAFT_DIRECTORY = "new-document";

export const draftFileSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("stored"),
    path: z.string(),
    fileName: z.string(),
    sizeBytes: z.number(),
  }),
  z.object({ kind: z.enum(["plainText", "richText"]) }),
]);

const documentDraftSchema = z.object({
  /** Becomes the document's id. */
  id: z.string(),
  typeId: z.string(),
  inputs: z.array(editedInputSchema),
  file: draftFileSchema.nullable(),
});

export type DraftFile = z.infer<typeof draftFileSchema>;
export type DocumentDraft = z.infer<typeof documentDraftSchema>;

export const documentDraftValue = defineStoredValue({
  key: "documentDraft",
  scope: "account",
  schema: documentDraftSchema.nullable(),
  defaultValue: null,
});

/** A draft whose document exists was left by a crash during saving, and must not be saved twice. */
export function selectDocumentDraft(state: RootState): DocumentDraft | null {
  const draft = documentDraftValue.selectValue(state);
  return draft && !selectDocuments(state).has(draft.id) ? draft : null;
}

const BLANK_EXTENSIONS = { plainText: "txt", richText: "html" };

export function getDraftFileName(file: DraftFile, blankName: string): string {
  return file.kind === "stored" ? file.fileName : `${blankName}.${BLANK_EXTENSIONS[file.kind]}`;
}

/** Takes the file out of the system's cache. Rejects with `FileTooLargeError` or `DiskFullError`. */
export async function storeDraftFile(
  { files, random }: Adapters,
  { uri, fileName, sizeBytes: reportedBytes }: PickedFile,
): Promise<DraftFile> {
  if (reportedBytes !== null && reportedBytes > LIMITS.fileSizeBytes)
    throw new FileTooLargeError(reportedBytes);
  const path = `${DRAFT_DIRECTORY}/${random.createUuid()}`;
  await files.importFile(uri, path);
  const sizeBytes = (await files.getFileSize(path)) ?? 0;
  if (sizeBytes > LIMITS.fileSizeBytes) {
    await files.removeFile(path);
    throw new FileTooLargeError(sizeBytes);
  }
  return { kind: "stored", path, fileName, sizeBytes };
}
