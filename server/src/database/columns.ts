import { customType, timestamp, type PgTimestampBuilderInitial } from "drizzle-orm/pg-core";

/** Byte order keeps id indexes fast, and lock order equal to JavaScript's sort order. */
export const idColumn = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export function timestampColumn(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3, mode: "date" });
}
