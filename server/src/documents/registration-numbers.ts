import { eq, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { Transaction } from "../database/database.js";
import { normalizeSearchNumber } from "../search/search-text.js";
import { documents, registrationCounters } from "./documents.tables.js";

const MIN_CANDIDATE_COUNT = 20;

/** Returns the next `count` numbers, such as "Д-2027/014", skipping those that the back end used. */
async function allocateRegistrationNumbers(
  transaction: Transaction,
  numberPrefix: string,
  count: number,
): Promise<string[]> {
  const series = `${numberPrefix ? `${numberPrefix}-` : ""}${new Date().getFullYear()}/`;
  // The no-op update locks an existing counter until the transaction ends.
  let [{ lastNumber }] = await transaction
    .insert(registrationCounters)
    .values({ series, lastNumber: 0 })
    .onConflictDoUpdate({
      target: registrationCounters.series,
      set: { series: sql`excluded.series` },
    })
    .returning();

  const regNumbers: string[] = [];
  while (regNumbers.length < count) {
    const candidates = Array.from(
      { length: Math.max(count, MIN_CANDIDATE_COUNT) },
      (_, index) => series + String(lastNumber + index + 1).padStart(3, "0"),
    );
    const usedRows = await transaction
      .select({ searchNumber: documents.searchNumber })
      .from(documents)
      .where(isAnyOf(documents.searchNumber, candidates.map(normalizeSearchNumber)));
    const usedNumbers = new Set(usedRows.map(({ searchNumber }) => searchNumber));
    for (const candidate of candidates) {
      if (regNumbers.length === count) break;
      lastNumber += 1;
      if (!usedNumbers.has(normalizeSearchNumber(candidate))) regNumbers.push(candidate);
    }
  }

  await transaction
    .update(registrationCounters)
    .set({ lastNumber })
    .where(eq(registrationCounters.series, series));
  return regNumbers;
}

/** Numbers those of the locked `drafts` that have no number. Counters are locked in prefix order. */
export async function assignRegistrationNumbers(
  transaction: Transaction,
  drafts: { id: string; regNumber: string | null; numberPrefix: string }[],
): Promise<void> {
  const unnumbered = drafts.filter(({ regNumber }) => regNumber === null);
  for (const prefix of new Set(unnumbered.map((draft) => draft.numberPrefix).toSorted())) {
    const ids = unnumbered.filter((draft) => draft.numberPrefix === prefix).map(({ id }) => id);
    const regNumbers = await allocateRegistrationNumbers(transaction, prefix, ids.length);
    await transaction.execute(sql`
      update ${documents} set reg_number = input.reg_number, search_number = input.search_number
      from unnest(
        ${sql.param(ids)}::text[],
        ${sql.param(regNumbers)}::text[],
        ${sql.param(regNumbers.map(normalizeSearchNumber))}::text[]
      ) as input (id, reg_number, search_number)
      where ${documents.id} = input.id`);
  }
}
