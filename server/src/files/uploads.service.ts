import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import { Database, type Transaction } from "../database/database.js";
import { FormalizedError } from "../formalized/formalized-error.js";
import { readFormalizedView } from "../formalized/formalized-reader.js";
import { ProblemError } from "../problems/problem-error.js";
import { FileStore } from "./file-store.js";
import type { ByteSource } from "./file-writing.js";
import type { StoredFile } from "./files.schemas.js";
import { type FileUpload, fileUploads } from "./files.tables.js";

/** Not a valid id, so no employee shares the back end's uploads. */
export const INTEGRATION_UPLOADER_ID = "@integration";

@Injectable()
export class UploadsService {
  private previousParse: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly fileStore: FileStore,
  ) {}

  async storeUpload(
    key: Pick<FileUpload, "uploaderId" | "id">,
    body: ByteSource,
    expectedHash: string | undefined,
  ): Promise<StoredFile> {
    const file = await this.fileStore.storeStream(this.database, body, expectedHash);
    const view = await this.storeFormalizedView(file);
    const content = {
      hashSha256: file.hashSha256,
      sizeBytes: file.sizeBytes,
      viewHashSha256: view?.hashSha256 ?? null,
      viewSizeBytes: view?.sizeBytes ?? null,
      uploadedAt: new Date(),
    };
    await this.database
      .insert(fileUploads)
      .values({ ...key, ...content })
      .onConflictDoUpdate({ target: [fileUploads.uploaderId, fileUploads.id], set: content });
    return file;
  }

  /** Returns uploads by id. The lock keeps the purge from them until `transaction` ends. */
  async lockUploads(
    transaction: Transaction,
    uploaderId: string,
    ids: string[],
  ): Promise<Map<string, FileUpload>> {
    const uploads = await transaction
      .select()
      .from(fileUploads)
      .where(and(eq(fileUploads.uploaderId, uploaderId), isAnyOf(fileUploads.id, ids)))
      .for("share");
    return new Map(uploads.map((upload) => [upload.id, upload]));
  }

  private async storeFormalizedView({ storageKey }: StoredFile): Promise<StoredFile | null> {
    // One parse at a time bounds memory. Other formats fail within their first chunk.
    const parse = this.previousParse.then(() => this.serializeFormalizedView(storageKey));
    this.previousParse = Promise.allSettled([parse]);
    const json = await parse;
    return json && this.fileStore.storeBytes(this.database, json);
  }

  private async serializeFormalizedView(storageKey: string): Promise<Buffer | null> {
    try {
      const view = await readFormalizedView(this.fileStore.openStream(storageKey));
      return Buffer.from(JSON.stringify(view));
    } catch (error) {
      if (!(error instanceof FormalizedError)) throw error;
      if (error.code === "unknown_format") return null;
      // As an ordinary file it would be editable, and signed without its structured view.
      const isTooLarge = error.code === "limit_exceeded";
      throw new ProblemError(
        isTooLarge ? "formalized_too_large" : "formalized_unreadable",
        error.message,
      );
    }
  }
}
