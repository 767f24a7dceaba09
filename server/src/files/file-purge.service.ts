import { statSync } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";

import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { and, lt, notExists } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import { Database, type Transaction } from "../database/database.js";
import { selectReferringDocumentIds } from "./file-references.js";
import { FileStore } from "./file-store.js";
import { fileUploads, pendingFiles } from "./files.tables.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const UPLOAD_LIFETIME_MS = 7 * DAY_MS;
/** Longer than an upload lives, so that no upload outlasts its file. */
const ORPHAN_LIFETIME_MS = UPLOAD_LIFETIME_MS + DAY_MS;
const BATCH_SIZE = 500;

/** Deletes files that were stored and never became part of a document. */
@Injectable()
export class FilePurgeService {
  constructor(
    private readonly database: Database,
    private readonly fileStore: FileStore,
  ) {}

  @Cron(CronExpression.EVERY_HOUR)
  async runScheduledPurge(): Promise<void> {
    await this.purgeOrphans(Date.now());
  }

  async purgeOrphans(nowMs: number): Promise<void> {
    // This waits for transactions that are using an expired upload, so the next step sees their versions.
    await this.database
      .delete(fileUploads)
      .where(lt(fileUploads.uploadedAt, new Date(nowMs - UPLOAD_LIFETIME_MS)));
    const cutoff = new Date(nowMs - ORPHAN_LIFETIME_MS);
    let examinedCount: number;
    do {
      examinedCount = await this.database.transaction((transaction) =>
        this.purgeBatch(transaction, cutoff),
      );
    } while (examinedCount === BATCH_SIZE);
    await this.purgeTemporaryFiles(nowMs - DAY_MS);
  }

  /** Unlinks while holding the row locks, which a new upload of the same content waits for. */
  private async purgeBatch(transaction: Transaction, cutoff: Date): Promise<number> {
    const candidates = await transaction
      .select()
      .from(pendingFiles)
      .where(lt(pendingFiles.storedAt, cutoff))
      .limit(BATCH_SIZE)
      .for("update", { skipLocked: true });
    const hashes = candidates.map(({ hashSha256 }) => hashSha256);
    const isCandidate = isAnyOf(pendingFiles.hashSha256, hashes);
    const orphans = await transaction
      .select()
      .from(pendingFiles)
      .where(and(isCandidate, notExists(selectReferringDocumentIds(pendingFiles.hashSha256))));
    for (const { hashSha256 } of orphans) {
      await rm(this.fileStore.getFilePath(hashSha256), { force: true });
    }
    await transaction.delete(pendingFiles).where(isCandidate);
    return candidates.length;
  }

  /** Removes what an instance left behind when it was killed during an upload. */
  private async purgeTemporaryFiles(cutoffMs: number): Promise<void> {
    await mkdir(this.fileStore.temporaryDirectory, { recursive: true });
    for (const fileName of await readdir(this.fileStore.temporaryDirectory)) {
      const filePath = path.join(this.fileStore.temporaryDirectory, fileName);
      // An upload that finishes meanwhile renames its file away.
      const stats = statSync(filePath, { throwIfNoEntry: false });
      if (stats && stats.mtimeMs < cutoffMs) await rm(filePath, { force: true });
    }
  }
}
