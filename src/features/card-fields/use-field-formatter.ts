import { z } from "zod";

import type { DocumentTypeField } from "@/api/generated/types.gen";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { selectRecords } from "@/sync/views/row-selectors";

const dateSchema = z.iso.date();

/** A field's kind can change after a value was stored, so a value of another kind stays as it is. */
export function isDateValue(value: string): boolean {
  return dateSchema.safeParse(value).success;
}

/** Returns a function that turns a stored field value into the text that the user reads. */
export function useFieldFormatter(): (kind: DocumentTypeField["kind"], value: string) => string {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const records = useAppSelector(selectRecords);
  return (kind, value) => {
    if (kind === "number") return formatAmount(value);
    if (kind === "date" && isDateValue(value)) return formatDate(value);
    if (kind === "record") return records.get(value)?.title ?? t("documents.unknownRecord");
    return value;
  };
}
