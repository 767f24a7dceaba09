import { z } from "zod";

export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9._:-]{0,99}$/);

/** PostgreSQL has no year 0, and JavaScript misreads its two-digit years. */
function isSupportedYear(dateTime: string): boolean {
  const year = new Date(dateTime).getUTCFullYear();
  return year >= 1900 && year <= 9999;
}

export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, "year must be between 1900 and 9999");

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** The answer to every batch write under /integration. */
export const batchResultSchema = z.object({ count: z.int() });
export type BatchResult = z.infer<typeof batchResultSchema>;
