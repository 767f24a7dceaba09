import type { DocumentTypeField } from "@/api/generated/types.gen";
import type { Language } from "@/i18n/language";
import type { Outbox } from "@/sync/outbox/outbox";
import { applyFieldChanges } from "@/sync/views/apply-document-item";
import type { LocalDocument } from "@/sync/views/local-rows";

import type { CorrectableItem } from "../document-rules";
import {
  buildChange,
  type CardEntry,
  type EditedInput,
  EMPTY_CARD,
  formatInput,
  listChanges,
} from "./card-entries";

type FieldEdit = {
  document: LocalDocument;
  entries: readonly CardEntry[];
  language: Language;
  /** The item that this edit corrects and replaces. */
  refusedItem: CorrectableItem | undefined;
};

/** A refused edit is not applied to the card, so the form starts from its values. */
export function listRefusedInputs(
  item: CorrectableItem | undefined,
  typeFields: readonly DocumentTypeField[],
  language: Language,
): EditedInput[] {
  if (item?.op !== "update") return [];
  return item.payload.changes.map(({ key, baseValue, value }) => {
    const kind = typeFields.find((field) => field.key === key)?.kind ?? "text";
    return { key, baseValue, text: formatInput(kind, value, language) };
  });
}

export function buildCard(
  entries: readonly CardEntry[],
  language: Language,
): Pick<LocalDocument, "name" | "fields"> {
  return applyFieldChanges(
    EMPTY_CARD,
    entries.map((entry) => buildChange(entry, language)),
  );
}

/** Resolves with false when the edit changes nothing. */
export async function saveEntries(outbox: Outbox, edit: FieldEdit): Promise<boolean> {
  const { document, entries, language, refusedItem } = edit;
  const card = buildCard(entries, language);
  const target = { entity: "document", entityId: document.id, title: card.name } as const;
  if (refusedItem?.op === "create") {
    const payload = { ...refusedItem.payload, ...card };
    await outbox.replaceRefusedItem(refusedItem.id, { ...target, op: "create", payload });
    return true;
  }

  const changes = listChanges(entries, language);
  if (changes.length === 0) {
    if (refusedItem) await outbox.undoItems([refusedItem.id]);
    return false;
  }
  const action = { ...target, op: "update", payload: { changes } } as const;
  if (refusedItem) await outbox.replaceRefusedItem(refusedItem.id, action);
  else await outbox.enqueueActions([action]);
  return true;
}
