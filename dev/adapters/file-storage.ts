import { bytesToHex } from "@noble/hashes/utils.js";
import axios from "axios";

import { DiskFullError, type FileStorage } from "@/platform/file-storage";

/** Files are kept as Cache API responses, keyed by path, so they survive a reload. */
const CACHE_NAME = "paraph-files-v1";
const KEY_PREFIX = "/stored-files/";

function getCacheKey(path: string): string {
  return KEY_PREFIX + encodeURIComponent(path);
}

async function findBlob(path: string): Promise<Blob | null> {
  const cache = await caches.open(CACHE_NAME);
  const response = await cache.match(getCacheKey(path));
  return response ? response.blob() : null;
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`No file exists at path ${path}`);
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  try {
    await cache.put(getCacheKey(path), new Response(blob));
  } catch (error) {
    const isQuotaExceeded = error instanceof DOMException && error.name === "QuotaExceededError";
    throw isQuotaExceeded ? new DiskFullError(blob.size, { cause: error }) : error;
  }
}

async function removeFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getCacheKey(path));
}

async function listPaths(directoryPath: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  const requests = await cache.keys();
  return requests
    .map((request) => decodeURIComponent(new URL(request.url).pathname.slice(KEY_PREFIX.length)))
    .filter((path) => path.startsWith(`${directoryPath}/`));
}

export function createBrowserFileStorage(): FileStorage {
  return {
    hasFile: async (path) => (await findBlob(path)) !== null,
    getFileSize: async (path) => (await findBlob(path))?.size ?? null,
    async listFiles(directoryPath) {
      const paths = await listPaths(directoryPath);
      const entries = await Promise.all(
        paths.map(async (path) => ({
          name: path.slice(directoryPath.length + 1),
          sizeBytes: (await readBlob(path)).size,
        })),
      );
      return entries.filter((entry) => !entry.name.includes("/"));
    },
    getFileUri: async (path) => URL.createObjectURL(await readBlob(path)),
    async readBytes(path, range) {
      const blob = await readBlob(path);
      const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
      return new Uint8Array(await part.arrayBuffer());
    },
    async hashFile(path) {
      const bytes = await (await readBlob(path)).arrayBuffer();
      return bytesToHex(new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)));
    },
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),
    appendBytes: async (path, bytes) =>
      writeBlob(path, new Blob([(await findBlob(path)) ?? "", bytes])),
    copyFile: async (sourcePath, targetPath) => writeBlob(targetPath, await readBlob(sourcePath)),
    async moveFile(sourcePath, targetPath) {
      await writeBlob(targetPath, await readBlob(sourcePath));
      await removeFile(sourcePath);
    },
    importFile: async (sourceUri, targetPath) =>
      writeBlob(targetPath, await (await fetch(sourceUri)).blob()),
    async uploadFile(path, { url, headers, signal, onProgress }) {
      const response = await axios.put<string>(url, await readBlob(path), {
        headers,
        signal,
        responseType: "text",
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress?.(loaded),
      });
      return { status: response.status, body: response.data };
    },
    removeFile,
    async removeDirectory(directoryPath) {
      await Promise.all((await listPaths(directoryPath)).map(removeFile));
    },
    async removeAllFiles() {
      await caches.delete(CACHE_NAME);
    },
  };
}
