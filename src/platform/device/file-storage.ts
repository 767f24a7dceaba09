import { bytesToHex } from "@noble/hashes/utils.js";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import { type ByteRange, DiskFullError, type FileStorage } from "../file-storage";

const ROOT_DIRECTORY_NAME = "files-v1";
/** Kept free so that a download cannot take the space that the outbox needs for a decision. */
const RESERVED_DISK_BYTES = 8 * 1024 * 1024;
/** Where the camera, the picker and the PDF printer leave copies in the system's cache directory. */
const MODULE_CACHE_DIRECTORY_NAMES = ["Camera", "DocumentPicker", "ImageManipulator", "Print"];

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function prepareTargetFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The native errors have no code for a full disk, so free space is checked before a write. */
function assertFreeSpace(requiredBytes: number): void {
  if (Paths.availableDiskSpace < requiredBytes + RESERVED_DISK_BYTES) {
    throw new DiskFullError(requiredBytes);
  }
}

function readRange(file: File, range: ByteRange): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = range.offset;
    return handle.readBytes(range.length);
  } finally {
    handle.close();
  }
}

function removeEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createDeviceFileStorage(): FileStorage {
  return {
    hasFile: async (path) => getFile(path).exists,
    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async listFiles(directoryPath) {
      const directory = getDirectory(directoryPath);
      if (!directory.exists) return [];
      const files = directory.list().filter((entry) => entry instanceof File);
      return files.map((file) => ({ name: file.name, sizeBytes: file.size }));
    },
    getFileUri: async (path) => getFile(path).uri,
    readBytes: async (path, range) =>
      range ? readRange(getFile(path), range) : getFile(path).bytes(),
    async hashFile(path) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, await getFile(path).bytes());
      return bytesToHex(new Uint8Array(hash));
    },
    async writeBytes(path, bytes) {
      assertFreeSpace(bytes.length);
      // `File.write` is not atomic, so the bytes reach `path` by a rename.
      const temporaryFile = prepareTargetFile(`temporary/${randomUUID()}`);
      temporaryFile.write(bytes);
      await temporaryFile.move(prepareTargetFile(path), { overwrite: true });
    },
    async appendBytes(path, bytes) {
      assertFreeSpace(bytes.length);
      const file = prepareTargetFile(path);
      if (!file.exists) file.create();
      file.write(bytes, { append: true });
    },
    async copyFile(sourcePath, targetPath) {
      const source = getFile(sourcePath);
      assertFreeSpace(source.size);
      await source.copy(prepareTargetFile(targetPath), { overwrite: true });
    },
    moveFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true }),
    importFile: async (sourceUri, targetPath) =>
      new File(sourceUri).move(prepareTargetFile(targetPath), { overwrite: true }),
    async uploadFile(path, { url, headers, signal, onProgress }) {
      const { status, body } = await getFile(path).upload(url, {
        httpMethod: "PUT",
        headers,
        signal,
        // A background session waits for connectivity instead of failing, and would stall a sync.
        sessionType: "foreground",
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
      });
      return { status, body };
    },
    removeFile: async (path) => removeEntry(getFile(path)),
    removeDirectory: async (directoryPath) => removeEntry(getDirectory(directoryPath)),
    async removeAllFiles() {
      removeEntry(new Directory(Paths.document, ROOT_DIRECTORY_NAME));
      for (const name of MODULE_CACHE_DIRECTORY_NAMES)
        removeEntry(new Directory(Paths.cache, name));
    },
  };
}
