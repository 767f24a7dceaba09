import { createHash } from "node:crypto";

import axios from "axios";

import {
  type ByteRange,
  DiskFullError,
  type FileStorage,
  type TransferRequest,
} from "@/platform/file-storage";

/** Keeps files in memory and uploads them over real HTTP. */
export class FakeFileStorage implements FileStorage {
  readonly filesByPath = new Map<string, Uint8Array>();
  /** The system's cache directory, where pickers and the camera leave their files. */
  readonly systemCacheFilesByUri = new Map<string, Uint8Array>();
  isDiskFull = false;
  /** Changing it simulates iOS moving the app's data directory. */
  rootUri = "file:///data/1/";

  /** Returns the URI that a picker would report for `bytes`. */
  addSystemCacheFile(fileName: string, bytes: Uint8Array) {
    const uri = `file:///cache/${this.systemCacheFilesByUri.size}/${fileName}`;
    this.systemCacheFilesByUri.set(uri, bytes);
    return uri;
  }

  async hasFile(path: string) {
    return this.filesByPath.has(path);
  }

  async getFileSize(path: string) {
    return this.filesByPath.get(path)?.length ?? null;
  }

  async listFiles(directoryPath: string) {
    return [...this.filesByPath]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, bytes]) => ({
        name: path.slice(directoryPath.length + 1),
        sizeBytes: bytes.length,
      }))
      .filter((entry) => !entry.name.includes("/"));
  }

  async getFileUri(path: string) {
    return this.rootUri + path;
  }

  async readBytes(path: string, range?: ByteRange) {
    const bytes = this.getBytes(path);
    return new Uint8Array(
      range ? bytes.subarray(range.offset, range.offset + range.length) : bytes,
    );
  }

  async hashFile(path: string) {
    return createHash("sha256").update(this.getBytes(path)).digest("hex");
  }

  async writeBytes(path: string, bytes: Uint8Array) {
    if (this.isDiskFull) throw new DiskFullError(bytes.length);
    this.filesByPath.set(path, bytes);
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    const existingBytes = this.filesByPath.get(path) ?? new Uint8Array();
    await this.writeBytes(path, Buffer.concat([existingBytes, bytes]));
  }

  async copyFile(sourcePath: string, targetPath: string) {
    await this.writeBytes(targetPath, this.getBytes(sourcePath));
  }

  async moveFile(sourcePath: string, targetPath: string) {
    this.filesByPath.set(targetPath, this.getBytes(sourcePath));
    this.filesByPath.delete(sourcePath);
  }

  async importFile(sourceUri: string, targetPath: string) {
    const bytes = this.systemCacheFilesByUri.get(sourceUri);
    if (!bytes) throw new Error(`No file exists at sourceUri ${sourceUri}`);
    await this.writeBytes(targetPath, bytes);
    this.systemCacheFilesByUri.delete(sourceUri);
  }

  async uploadFile(path: string, { url, headers, signal, onProgress }: TransferRequest) {
    const body = Buffer.from(this.getBytes(path));
    const response = await axios.put<string>(url, body, {
      adapter: "http",
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
    });
    onProgress?.(body.length);
    return { status: response.status, body: response.data };
  }

  async removeFile(path: string) {
    this.filesByPath.delete(path);
  }

  async removeDirectory(directoryPath: string) {
    for (const path of this.filesByPath.keys()) {
      if (path.startsWith(`${directoryPath}/`)) this.filesByPath.delete(path);
    }
  }

  async removeAllFiles() {
    this.filesByPath.clear();
  }

  private getBytes(path: string) {
    const bytes = this.filesByPath.get(path);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  }
}
