import type { TFunction } from "@/i18n";
import { getTextLength } from "@/lib/text-length";

/** Null when `text` is within `limit`. */
export function getLengthError(text: string, limit: number, t: TFunction): string | null {
  const length = getTextLength(text);
  return length > limit ? t("common.tooLong", { limit, length }) : null;
}
