import { z, type ZodType } from "zod";

import { LIMITS } from "@/api/limits";
import { getLengthError } from "@/features/drafts/length-error";
import type { TFunction } from "@/i18n";
import type { Language } from "@/i18n/language";
import { getTextLength } from "@/lib/text-length";

import { type CardEntry, isEdited } from "./card-entries";
import { formatNumberInput, parseNumberInput } from "./number-input";

type EntryRules = {
  t: TFunction;
  language: Language;
  /** A new card is checked in full. An edit is checked only where it changes something. */
  isNewCard: boolean;
};

function getEntryError(entry: CardEntry, { t, language }: EntryRules): string | null {
  const { key, kind, isRequired, text } = entry;
  const length = getTextLength(text);
  if (length === 0 && key === null) return t("documents.fields.nameRequired");
  if (length === 0) return isRequired ? t("documents.fields.required") : null;
  const limit = key === null ? LIMITS.documentNameLength : LIMITS.fieldValueLength;
  const lengthError = getLengthError(text, limit, t);
  if (lengthError !== null || kind !== "number") return lengthError;

  const number = parseNumberInput(text, language);
  if (number.status === "valid") return null;
  if (number.status === "invalid") return t("documents.fields.notNumber");
  return t("documents.fields.ambiguousNumber", {
    whole: number.wholeValue,
    fraction: formatNumberInput(number.fractionValue, language),
  });
}

export function createEntriesSchema(rules: EntryRules): ZodType<CardEntry[], CardEntry[]> {
  return z.array(
    z.custom<CardEntry>().superRefine((entry, context) => {
      if (!rules.isNewCard && !isEdited(entry, rules.language)) return;
      const message = getEntryError(entry, rules);
      if (message !== null) context.addIssue({ code: "custom", path: ["text"], message });
    }),
  );
}
