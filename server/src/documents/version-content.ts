import type { FileUpload } from "../files/files.tables.js";
import { ProblemError } from "../problems/problem-error.js";
import type { DocumentVersionRow } from "./documents.tables.js";

export type VersionContent = Pick<
  DocumentVersionRow,
  "hashSha256" | "sizeBytes" | "viewHashSha256" | "viewSizeBytes"
>;

export function getUploadedContent(
  uploads: Map<string, FileUpload>,
  uploadId: string,
): VersionContent {
  const upload = uploads.get(uploadId);
  if (!upload) {
    throw new ProblemError("file_missing", `The caller has not uploaded files/${uploadId}`);
  }
  const { hashSha256, sizeBytes, viewHashSha256, viewSizeBytes } = upload;
  return { hashSha256, sizeBytes, viewHashSha256, viewSizeBytes };
}
