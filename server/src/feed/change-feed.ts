import { setTimeout } from "node:timers/promises";

import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";

import { getErrorCode } from "../database/database-errors.js";
import { Database } from "../database/database.js";
import { encodeSignals, SIGNAL_CHANNEL } from "./feed-signals.js";
import { WriteContext } from "./write-context.js";

const MAX_ATTEMPT_COUNT = 5;
const RETRY_DELAY_MS = 20;
const RETRYABLE_SQL_STATES = new Set<string | undefined>(["40001", "40P01"]);

/**
 * A feed's counter stays locked from here until the commit, so its revisions become visible in
 * order and a reader's cursor skips none. Counters are locked last and in id order, which rules
 * out deadlocks between them.
 */
async function flushChanges(context: WriteContext): Promise<void> {
  const payloads = encodeSignals(context.listSignals());
  if (payloads.length === 0) return;
  await context.transaction.execute(sql`
    with changes as (
      select "feedId" collate "C" as feed_id, entity, "entityId", "isDeletion",
        row_number() over (partition by "feedId" collate "C") - 1 as revision_offset
      from json_to_recordset(${JSON.stringify(context.listEntries())})
        as change("feedId" text, entity text, "entityId" text, "isDeletion" boolean)
    ), counters as (
      insert into feed_counters (feed_id, revision)
      select feed_id, count(*) from changes group by feed_id order by feed_id
      on conflict (feed_id) do update set revision = feed_counters.revision + excluded.revision
      returning feed_id, revision
    ), entries as (
      insert into feed_entries (feed_id, entity, entity_id, revision, is_deletion)
      select feed_id, entity, "entityId", revision - revision_offset, "isDeletion"
      from changes join counters using (feed_id)
      on conflict (feed_id, entity, entity_id) do update
      set revision = excluded.revision, is_deletion = excluded.is_deletion, changed_at = now()
    )
    select pg_notify(${SIGNAL_CHANNEL}, payload)
    from unnest(${sql.param(payloads)}::text[]) as payload`);
}

@Injectable()
export class ChangeFeed {
  constructor(private readonly database: Database) {}

  /** Commits `write` with its feed entries and pushes. After a deadlock, `write` runs again. */
  async runTransaction<Result>(write: (context: WriteContext) => Promise<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await this.database.transaction(async (transaction) => {
          const context = new WriteContext(transaction);
          const result = await write(context);
          await flushChanges(context);
          return result;
        });
      } catch (error) {
        const isRetryable = RETRYABLE_SQL_STATES.has(getErrorCode(error));
        if (!isRetryable || attempt === MAX_ATTEMPT_COUNT) throw error;
        await setTimeout(Math.random() * RETRY_DELAY_MS * attempt);
      }
    }
  }
}
