import path from "node:path";

import { Injectable } from "@nestjs/common";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import type { Request, Response } from "express";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { auditEvents } from "../audit/audit.tables.js";
import { Database } from "../database/database.js";
import { isReadableBy } from "../documents/access/read-access.js";
import { documents } from "../documents/documents.tables.js";
import { ProblemError } from "../problems/problem-error.js";
import { selectReferringDocumentIds } from "./file-references.js";
import { FileStore } from "./file-store.js";

type Download = { storageKey: string; actor: Actor; readerId: string | null };

/** Users' files are never rendered by a browser, cached, or recompressed under a Range. */
const DOWNLOAD_HEADERS = {
  "Content-Type": "application/octet-stream",
  "Content-Disposition": "attachment",
  "Content-Security-Policy": "default-src 'none'; sandbox",
  "Cache-Control": "no-store, no-transform",
};

@Injectable()
export class DownloadsService {
  constructor(
    private readonly database: Database,
    private readonly fileStore: FileStore,
    private readonly auditService: AuditService,
  ) {}

  /** A null `readerId` stands for the back end, which reads every document. */
  async sendFile(download: Download, request: Request, response: Response): Promise<void> {
    const { storageKey, actor, readerId } = download;
    const [document] = await this.database
      .select({ id: documents.id })
      .from(documents)
      .where(
        and(
          inArray(documents.id, selectReferringDocumentIds(storageKey)),
          readerId === null ? undefined : isReadableBy(readerId),
        ),
      )
      .limit(1);
    if (!document) throw new ProblemError("not_found", `File ${storageKey} was not found`);

    const isAudited = isContinuation(request) && (await this.hasRecentAuditEvent(download));
    if (!isAudited) {
      await this.auditService.recordEvent(this.database, {
        ...actor,
        action: "file.download",
        targetType: "document",
        targetId: document.id,
        details: { storageKey },
      });
    }
    await streamFile(this.fileStore.getFilePath(storageKey), response);
  }

  /** A download in several ranges is audited once, whichever range comes first. */
  private async hasRecentAuditEvent({ storageKey, actor }: Download): Promise<boolean> {
    const isSameDownload = and(
      gt(auditEvents.occurredAt, sql`now() - interval '10 minutes'`),
      sql`${auditEvents.actorId} = ${actor.actorId}`,
      eq(auditEvents.action, "file.download"),
      eq(auditEvents.details, { storageKey }),
    );
    return (await this.database.$count(auditEvents, isSameDownload)) > 0;
  }
}

function isContinuation(request: Request): boolean {
  return /^bytes=[1-9]\d*-\d*$/.test(request.headers.range ?? "");
}

function streamFile(filePath: string, response: Response): Promise<void> {
  const options = { root: path.dirname(filePath), headers: DOWNLOAD_HEADERS, lastModified: false };
  return new Promise((resolve, reject) => {
    response.sendFile(path.basename(filePath), options, (error?: Error) => {
      if (!error) return resolve();
      if (response.headersSent || response.destroyed) {
        // Closing the connection is the only way left to mark the body as incomplete.
        response.destroy();
      } else if ("status" in error && (error.status === 412 || error.status === 416)) {
        response.status(error.status).end();
      } else {
        reject(new Error(`Cannot read ${filePath}`, { cause: error }));
      }
      resolve();
    });
  });
}
