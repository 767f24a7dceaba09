import { z } from "zod";

import type { DocumentTypeField, FieldChange } from "@/api/generated/types.gen";
import type { Language } from "@/i18n/language";
import { normalizeText } from "@/lib/text-length";
import type { LocalDocument } from "@/sync/views/local-rows";

import { formatNumberInput, parseNumberInput } from "./number-input";

export const editedInputSchema = z.object({
  /** Null is the document's name. */
  key: z.string().nullable(),
  /** The stored value when editing began. */
  baseValue: z.string(),
  text: z.string(),
});

/** What a draft keeps of an entry that the user has changed. */
export type EditedInput = z.infer<typeof editedInputSchema>;

/** One control of the card form. */
export type CardEntry = Omit<DocumentTypeField, "key"> & EditedInput;

export const EMPTY_CARD = { name: "", fields: {} };

type EntrySource = {
  card: Pick<LocalDocument, "name" | "fields">;
  typeFields: readonly DocumentTypeField[];
  /** They take precedence over the card's values. */
  editedInputs: readonly EditedInput[];
  nameLabel: string;
  language: Language;
};

export function formatInput(kind: CardEntry["kind"], value: string, language: Language): string {
  return kind === "number" ? formatNumberInput(value, language) : value;
}

/** The name, then the type's fields. */
export function buildEntries(source: EntrySource): CardEntry[] {
  const { card, typeFields, editedInputs, nameLabel, language } = source;
  const nameField = {
    key: null,
    label: nameLabel,
    kind: "text",
    directoryName: null,
    isRequired: true,
  } as const;
  return [nameField, ...typeFields].map((field) => {
    const baseValue = field.key === null ? card.name : (card.fields[field.key] ?? "");
    const text = formatInput(field.kind, baseValue, language);
    return { ...field, baseValue, text, ...editedInputs.find(({ key }) => key === field.key) };
  });
}

export function isEdited({ kind, baseValue, text }: CardEntry, language: Language): boolean {
  return text !== formatInput(kind, baseValue, language);
}

export function listEditedInputs(entries: readonly CardEntry[], language: Language): EditedInput[] {
  return entries
    .filter((entry) => isEdited(entry, language))
    .map(({ key, baseValue, text }) => ({ key, baseValue, text }));
}

/** The change that a validated entry stands for. */
export function buildChange(entry: CardEntry, language: Language): FieldChange {
  const { key, kind, baseValue, text } = entry;
  const number = kind === "number" ? parseNumberInput(text, language) : null;
  return { key, baseValue, value: number?.status === "valid" ? number.value : normalizeText(text) };
}

export function listChanges(entries: readonly CardEntry[], language: Language): FieldChange[] {
  return entries
    .filter((entry) => isEdited(entry, language))
    .map((entry) => buildChange(entry, language))
    .filter(({ baseValue, value }) => value !== baseValue);
}
