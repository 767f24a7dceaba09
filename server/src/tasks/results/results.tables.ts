import { sql } from "drizzle-orm";
import { bigint, index, jsonb, pgTable, uniqueIndex } from "drizzle-orm/pg-core";

import type { TaskResult } from "./results.schemas.js";

export const taskResults = pgTable(
  "task_results",
  {
    /** Follows the order of insertion, which is not the order of commits. */
    insertionNumber: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    /** Null until a reader numbers the committed row; see `ResultsService`. */
    revision: bigint({ mode: "number" }),
    result: jsonb().$type<TaskResult>().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.revision),
    index()
      .on(table.insertionNumber)
      .where(sql`${table.revision} is null`),
  ],
);
