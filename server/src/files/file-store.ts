import { randomUUID } from "node:crypto";
import { createReadStream, type ReadStream } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";

import { Injectable } from "@nestjs/common";

import { Configuration } from "../config/configuration.js";
import type { Executor } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import { type ByteSource, syncDirectory, writeHashedFile } from "./file-writing.js";
import type { StoredFile } from "./files.schemas.js";
import { pendingFiles } from "./files.tables.js";

/** The directory layout's format version. */
const LAYOUT_DIRECTORY = "v1";

/** Immutable files under their SHA-256, in a directory that all instances share. */
@Injectable()
export class FileStore {
  readonly temporaryDirectory: string;
  private readonly contentDirectory: string;

  constructor(configuration: Configuration) {
    this.temporaryDirectory = path.resolve(configuration.settings.FILE_DIRECTORY, "tmp");
    this.contentDirectory = path.resolve(configuration.settings.FILE_DIRECTORY, LAYOUT_DIRECTORY);
  }

  getFilePath(storageKey: string): string {
    return path.join(this.contentDirectory, storageKey.slice(0, 2), storageKey);
  }

  openStream(storageKey: string): ReadStream {
    return createReadStream(this.getFilePath(storageKey));
  }

  storeBytes(executor: Executor, bytes: Uint8Array): Promise<StoredFile> {
    return this.storeStream(executor, [bytes]);
  }

  async storeStream(
    executor: Executor,
    source: ByteSource,
    expectedHash?: string,
  ): Promise<StoredFile> {
    const temporaryPath = path.join(this.temporaryDirectory, randomUUID());
    try {
      await mkdir(this.temporaryDirectory, { recursive: true });
      const file = await writeHashedFile(temporaryPath, source);
      if (expectedHash !== undefined && file.hashSha256 !== expectedHash) {
        const detail = `Content has SHA-256 ${file.hashSha256}, expected ${expectedHash}`;
        throw new ProblemError("hash_mismatch", detail);
      }
      await this.registerPendingFile(executor, file.hashSha256);
      await this.moveIntoStore(temporaryPath, file.storageKey);
      return file;
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  /** Must precede the rename: it waits for a purge that is unlinking the same hash. */
  private async registerPendingFile(executor: Executor, hashSha256: string): Promise<void> {
    const storedAt = new Date();
    await executor
      .insert(pendingFiles)
      .values({ hashSha256, storedAt })
      .onConflictDoUpdate({ target: pendingFiles.hashSha256, set: { storedAt } });
  }

  private async moveIntoStore(temporaryPath: string, storageKey: string): Promise<void> {
    const filePath = this.getFilePath(storageKey);
    const createdPath = await mkdir(path.dirname(filePath), { recursive: true });
    await rename(temporaryPath, filePath);
    await syncDirectory(path.dirname(filePath));
    if (createdPath !== undefined) await syncDirectory(this.contentDirectory);
  }
}
