import { sql } from "drizzle-orm";

import { defineSqlStatement } from "../database/prepared-statements.js";
import type { WriteContext } from "./write-context.js";

const writeChanges = defineSqlStatement(
  "write_changes",
  sql`
    with changes as (
      select "feedId" collate "C" as feed_id, entity, "entityId", "isDeletion",
        row_number() over (partition by "feedId" collate "C") - 1 as revision_offset
      from json_to_recordset(${sql.placeholder("entries")})
        as change("feedId" text, entity text, "entityId" text, "isDeletion" boolean)
    ), counters as (
      insert into feed_counters (feed_id, revision)
      select feed_id, count(*) from changes group by feed_id order by feed_id
      on conflict (feed_id) do update set revision = feed_counters.revision + excluded.revision
      returning feed_id, revision
    )
    insert into feed_entries (feed_id, entity, entity_id, revision, is_deletion)
    select feed_id, entity, "entityId", revision - revision_offset, "isDeletion"
    from changes join counters using (feed_id)
    on conflict (feed_id, entity, entity_id) do update
    set revision = excluded.revision, is_deletion = excluded.is_deletion, changed_at = now()`,
);

/**
 * A feed's counter stays locked from here until the commit, so its revisions become visible in
 * order and a reader's cursor skips none. Counters are locked last and in id order, which rules
 * out deadlocks between them.
 */
export async function flushChanges(context: WriteContext): Promise<void> {
  const entries = context.listEntries();
  if (entries.length === 0) return;
  await writeChanges(context.transaction, { entries: JSON.stringify(entries) });
}
