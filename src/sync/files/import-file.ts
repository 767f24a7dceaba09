import mime from "mime";

import type { NewVersion } from "@/api/generated/types.gen";
import { LIMITS } from "@/api/limits";
import type { PickedFile } from "@/platform/file-picker";

import { getContentPath } from "./content-path";
import { type FileContext, TEMPORARY_DIRECTORY } from "./file-context";
import { filesSlice } from "./files-slice";

/** A picker's or camera's file, bytes made by the app, or a path in `FileStorage` to copy. */
export type FileSource =
  | PickedFile
  | { fileName: string; bytes: Uint8Array<ArrayBuffer> }
  | { fileName: string; path: string };

export class FileTooLargeError extends Error {
  constructor(sizeBytes: number) {
    super(`sizeBytes ${sizeBytes} exceeds LIMITS.fileSizeBytes ${LIMITS.fileSizeBytes}`);
    this.name = "FileTooLargeError";
  }
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.fileSizeBytes) throw new FileTooLargeError(sizeBytes);
}

/** Moves the file at `path`, whose hash is verified, into the content directory. */
export function commitFile(
  { adapters, store, contentQueue }: FileContext,
  path: string,
  { hashSha256, sizeBytes }: Pick<NewVersion, "hashSha256" | "sizeBytes">,
): Promise<void> {
  return contentQueue.runTask(async () => {
    const contentPath = getContentPath(hashSha256);
    // Replacing is not atomic, and the stored copy may be an unsent edit.
    if (await adapters.files.hasFile(contentPath)) await adapters.files.removeFile(path);
    else await adapters.files.moveFile(path, contentPath);
    store.dispatch(filesSlice.actions.addFiles({ [hashSha256]: sizeBytes }));
  });
}

export async function importFile(context: FileContext, source: FileSource): Promise<NewVersion> {
  const { files, random } = context.adapters;
  const path = `${TEMPORARY_DIRECTORY}/${random.createUuid()}`;
  if ("uri" in source) assertFileSize(source.sizeBytes ?? 0);
  try {
    if ("uri" in source) await files.importFile(source.uri, path);
    else if ("bytes" in source) await files.writeBytes(path, source.bytes);
    else await files.copyFile(source.path, path);
    const sizeBytes = (await files.getFileSize(path)) ?? 0;
    assertFileSize(sizeBytes);
    const hashSha256 = await files.hashFile(path);
    context.leases.add({ hashSha256, isImport: true });
    await commitFile(context, path, { hashSha256, sizeBytes });
    const { fileName } = source;
    const mimeType = mime.getType(fileName) ?? "application/octet-stream";
    return { fileName, mime: mimeType, sizeBytes, hashSha256 };
  } finally {
    await files.removeFile(path);
  }
}
