import { eq, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import { documents } from "../documents/documents.tables.js";
import { employees } from "../employees/employees.tables.js";
import type { WriteContext } from "../feed/write-context.js";
import { createSearchText } from "./search-text.js";

/** Rebuilds the search text of every document written by the renamed `authorIds`. */
export async function refreshSearchText(
  { transaction }: WriteContext,
  authorIds: string[],
): Promise<void> {
  const rows = await transaction
    .select({ id: documents.id, name: documents.name, authorName: employees.name })
    .from(documents)
    .innerJoin(employees, eq(employees.id, documents.authorId))
    .where(isAnyOf(documents.authorId, authorIds))
    .orderBy(documents.id)
    .for("no key update", { of: documents });
  await transaction.execute(sql`
    update ${documents} set search_text = input.search_text
    from unnest(
      ${sql.param(rows.map(({ id }) => id))}::text[],
      ${sql.param(rows.map(({ name, authorName }) => createSearchText(name, authorName)))}::text[]
    ) as input (id, search_text)
    where ${documents.id} = input.id`);
}
