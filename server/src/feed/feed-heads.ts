import { and, eq } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import { feedCounters, feedEntries } from "./feed.tables.js";

export function selectLastChanges(
  executor: Executor,
  feedIds: string[],
): Promise<{ feedId: string; changedAt: Date }[]> {
  const { feedId, revision, changedAt } = feedEntries;
  return executor
    .select({ feedId, changedAt })
    .from(feedCounters)
    .innerJoin(
      feedEntries,
      and(eq(feedId, feedCounters.feedId), eq(revision, feedCounters.revision)),
    )
    .where(isAnyOf(feedCounters.feedId, feedIds));
}
