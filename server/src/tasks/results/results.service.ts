import { Injectable } from "@nestjs/common";
import { gt, sql } from "drizzle-orm";

import { acquireAdvisoryLock } from "../../database/advisory-locks.js";
import { Database } from "../../database/database.js";
import { OrganisationService } from "../../organisation/organisation.service.js";
import type { ResultPage } from "./results.schemas.js";
import { taskResults } from "./results.tables.js";

const PAGE_SIZE = 1000;

@Injectable()
export class ResultsService {
  constructor(
    private readonly database: Database,
    private readonly organisationService: OrganisationService,
  ) {}

  async getResults(cursor: string | undefined): Promise<ResultPage> {
    await this.numberCommittedResults();
    const { feedEpoch: epoch } = await this.organisationService.getState();
    const [cursorEpoch, cursorRevision] = cursor?.split(".") ?? [epoch, 0];
    const isReset = cursorEpoch !== epoch;
    const sinceRevision = isReset ? 0 : Number(cursorRevision);
    const rows = await this.database
      .select()
      .from(taskResults)
      .where(gt(taskResults.revision, sinceRevision))
      .orderBy(taskResults.revision)
      .limit(PAGE_SIZE + 1);
    const pageRows = rows.slice(0, PAGE_SIZE);
    return {
      results: pageRows.map(({ result }) => result),
      cursor: `${epoch}.${pageRows.at(-1)?.revision ?? sinceRevision}`,
      hasMore: rows.length > PAGE_SIZE,
      isReset,
    };
  }

  /**
   * A sequence would skip a row whose transaction commits after a later number was read, and a
   * counter would serialise all decisions. So readers number the committed rows, one at a time.
   */
  private async numberCommittedResults(): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, "taskResults");
      await transaction.execute(sql`
        update task_results
        set revision = (select coalesce(max(revision), 0) from task_results) + pending.row_number
        from (
          select insertion_number, row_number() over (order by insertion_number)
          from task_results where revision is null
          order by insertion_number limit ${PAGE_SIZE + 1}
        ) as pending
        where task_results.insertion_number = pending.insertion_number`);
    });
  }
}
