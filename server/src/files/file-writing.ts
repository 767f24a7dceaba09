import { createHash } from "node:crypto";
import { open } from "node:fs/promises";

import type { StoredFile } from "./files.schemas.js";

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export function createStoredFile(hashSha256: string, sizeBytes: number): StoredFile {
  return { storageKey: hashSha256, hashSha256, sizeBytes };
}

/** Streams `source` to a new file, hashing it on the way, and flushes it to disk. */
export async function writeHashedFile(filePath: string, source: ByteSource): Promise<StoredFile> {
  const hash = createHash("sha256");
  let sizeBytes = 0;
  const handle = await open(filePath, "wx", 0o640);
  try {
    for await (const chunk of source) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      await handle.appendFile(chunk);
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
  return createStoredFile(hash.digest("hex"), sizeBytes);
}

/** Makes a rename into `directoryPath` durable. */
export async function syncDirectory(directoryPath: string): Promise<void> {
  const handle = await open(directoryPath, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
