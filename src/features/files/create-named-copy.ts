import type { ExternalFile } from "@/platform/external-apps";
import type { FileStorage } from "@/platform/file-storage";
import { getContentPath } from "@/sync/files/content-path";
import { TEMPORARY_DIRECTORY } from "@/sync/files/file-context";

import { getSafeFileName } from "./safe-file-name";

type StoredContent = { hashSha256: string; fileName: string; mime: string };

/** Another app receives a copy under the file's own name, and can never change the stored file. */
export async function createNamedCopy(
  files: FileStorage,
  { hashSha256, fileName, mime }: StoredContent,
): Promise<ExternalFile> {
  const safeFileName = getSafeFileName(fileName);
  const path = `${TEMPORARY_DIRECTORY}/${hashSha256}/${safeFileName}`;
  await files.copyFile(getContentPath(hashSha256), path);
  return { uri: await files.getFileUri(path), fileName: safeFileName, mime };
}
