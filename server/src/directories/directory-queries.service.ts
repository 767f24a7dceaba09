import { Injectable, type OnModuleInit } from "@nestjs/common";
import { and, count, eq, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import { Database, type Executor } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import { parseSearchQuery } from "../search/search-text.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import type { DirectoryRecord } from "./directories.schemas.js";
import { directoryRecords } from "./directories.tables.js";

type DirectorySummary = { directoryName: string; recordCount: number };
type RecordFilter = { directoryName: string | null; query: string; offset: number; limit: number };
type RecordPage = { records: DirectoryRecord[]; totalCount: number };

const { id, directoryName, title, fields, searchText } = directoryRecords;
const RECORD_COLUMNS = { id, directoryName, title, fields };

function loadRecordRows(executor: Executor, ids: string[]): Promise<DirectoryRecord[]> {
  return executor.select(RECORD_COLUMNS).from(directoryRecords).where(isAnyOf(id, ids));
}

@Injectable()
export class DirectoryQueriesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly rowLoaders: RowLoaderRegistry,
  ) {}

  onModuleInit(): void {
    this.rowLoaders.registerLoader("records", (executor, _employeeId, ids) =>
      loadRecordRows(executor, ids),
    );
  }

  listDirectories(): Promise<DirectorySummary[]> {
    return this.database
      .select({ directoryName, recordCount: count() })
      .from(directoryRecords)
      .groupBy(directoryName)
      .orderBy(directoryName);
  }

  async listDirectoryNames(): Promise<string[]> {
    return (await this.listDirectories()).map((directory) => directory.directoryName);
  }

  /** Matches records whose title or field values contain every word of `filter.query`. */
  async searchRecords(filter: RecordFilter): Promise<RecordPage> {
    const condition = and(
      filter.directoryName === null ? undefined : eq(directoryName, filter.directoryName),
      ...parseSearchQuery(filter.query).map((term) => sql`strpos(${searchText}, ${term.text}) > 0`),
    );
    const [records, totalCount] = await Promise.all([
      this.database
        .select(RECORD_COLUMNS)
        .from(directoryRecords)
        .where(condition)
        .orderBy(directoryName, title, id)
        .offset(filter.offset)
        .limit(filter.limit),
      this.database.$count(directoryRecords, condition),
    ]);
    return { records, totalCount };
  }

  async getRecord(recordId: string): Promise<DirectoryRecord> {
    const record = (await loadRecordRows(this.database, [recordId])).at(0);
    if (!record) throw new ProblemError("not_found", `record ${recordId} does not exist`);
    return record;
  }
}
