import { z } from "zod";

/** PostgreSQL cannot store U+0000, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes("\u0000") && text.isWellFormed();
}

function exceedsCodePointCount(text: string, maxCount: number): boolean {
  if (text.length <= maxCount) return false;
  return text.length > maxCount * 2 || Array.from(text).length > maxCount;
}

/** Text that is stored exactly as sent, of at most `maxLength` code points. */
export function createVerbatimTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(isStorableText, "must not contain U+0000 or a lone surrogate")
    .superRefine((text, context) => {
      if (!exceedsCodePointCount(text, maxLength)) return;
      context.addIssue({
        code: "too_big",
        origin: "string",
        maximum: maxLength,
        message: `must not exceed ${maxLength} code points`,
      });
    });
}

/** NFC composes at most four code points into one. */
const MAX_COMPOSITION_RATIO = 4;

function normalizeText(text: string, maxLength: number): string {
  const trimmedText = text.trim();
  // Normalisation is quadratic in a run of combining marks, so skip it for text that cannot fit.
  return exceedsCodePointCount(trimmedText, maxLength * MAX_COMPOSITION_RATIO)
    ? trimmedText
    : trimmedText.normalize("NFC");
}

/** Trimmed NFC text of at most `maxLength` code points. Add `.min(1)` to require it. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeText(text, maxLength))
    .check(...(createVerbatimTextSchema(maxLength).def.checks ?? []));
}
