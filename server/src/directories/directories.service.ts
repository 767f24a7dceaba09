import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { isAnyOf } from "../database/array-parameters.js";
import { selectJsonRows } from "../database/json-rows.js";
import { ChangeFeed } from "../feed/change-feed.js";
import type { WriteContext } from "../feed/write-context.js";
import { normalizeSearchText } from "../search/search-text.js";
import type { DirectoryRecord } from "./directories.schemas.js";
import { directoryRecords } from "./directories.tables.js";
import type { RecordBatch } from "./record-input.schemas.js";

const CHUNK_SIZE = 10_000;

function buildRecordRow(record: DirectoryRecord): typeof directoryRecords.$inferSelect {
  const searchText = normalizeSearchText([record.title, ...Object.values(record.fields)].join(" "));
  return { ...record, searchText };
}

@Injectable()
export class DirectoriesService {
  constructor(
    private readonly changeFeed: ChangeFeed,
    private readonly auditService: AuditService,
  ) {}

  /** Upserts `records`, then deletes `deletedIds`, all or nothing. The last duplicate of an id wins. */
  saveRecords(actor: Actor, batch: RecordBatch): Promise<void> {
    return this.changeFeed.runTransaction((context) => this.writeRecords(context, actor, batch));
  }

  /** `saveRecords` inside the caller's transaction. */
  async writeRecords(
    context: WriteContext,
    actor: Actor,
    { records, deletedIds }: RecordBatch,
  ): Promise<void> {
    const uniqueRecords = [...new Map(records.map((record) => [record.id, record])).values()];
    let changedCount = 0;
    for (let start = 0; start < uniqueRecords.length; start += CHUNK_SIZE) {
      changedCount += await this.upsertRecords(
        context,
        uniqueRecords.slice(start, start + CHUNK_SIZE),
      );
    }
    const deletedCount = await this.deleteRecords(context, deletedIds);
    if (changedCount + deletedCount === 0) return;
    const targetIds = [...uniqueRecords.map(({ id }) => id), ...deletedIds];
    await this.auditService.recordEvent(context.transaction, {
      ...actor,
      action: "record.save",
      targetType: "record",
      targetId: targetIds.length === 1 ? targetIds[0] : null,
      details: { changedCount, deletedCount },
    });
  }

  /** An unchanged record stays out of the feed, so a nightly full export costs devices nothing. */
  private async upsertRecords(context: WriteContext, records: DirectoryRecord[]): Promise<number> {
    const { id, directoryName, title, fields } = directoryRecords;
    const changedRows = await context.transaction
      .insert(directoryRecords)
      .select(selectJsonRows(directoryRecords, records.map(buildRecordRow)))
      .onConflictDoUpdate({
        target: id,
        set: {
          directoryName: sql`excluded.directory_name`,
          title: sql`excluded.title`,
          fields: sql`excluded.fields`,
          searchText: sql`excluded.search_text`,
        },
        setWhere: sql`(${directoryName}, ${title}, ${fields}::text)
          <> (excluded.directory_name, excluded.title, excluded.fields::text)`,
      })
      .returning({ id });
    for (const row of changedRows) {
      context.recordChange({ entity: "records", id: row.id, employeeIds: "shared" });
    }
    return changedRows.length;
  }

  private async deleteRecords(context: WriteContext, ids: string[]): Promise<number> {
    if (ids.length === 0) return 0;
    const deletedRows = await context.transaction
      .delete(directoryRecords)
      .where(isAnyOf(directoryRecords.id, ids))
      .returning({ id: directoryRecords.id });
    for (const { id } of deletedRows) {
      context.recordChange({ entity: "records", id, employeeIds: "shared", isDeletion: true });
    }
    return deletedRows.length;
  }
}
