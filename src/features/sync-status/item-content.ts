import type { FieldValue } from "@/features/card-fields/use-field-describer";
import { getItemFile, type OutboxAction } from "@/sync/outbox/outbox-item";

export type ItemContent = { kind: "file" | "comment" | "taskText" | "fieldValue"; text: string };

export function getItemComment(action: OutboxAction): string | null {
  return action.entity === "assignment" && action.op === "complete" ? action.payload.comment : null;
}

/** The file and the text that exist only in this item, and that Discard therefore loses. */
export function listItemContent(
  action: OutboxAction,
  formatField: (field: FieldValue) => string,
): ItemContent[] {
  const content: ItemContent[] = [
    { kind: "file", text: getItemFile(action)?.fileName ?? "" },
    { kind: "comment", text: getItemComment(action) ?? "" },
    {
      kind: "taskText",
      text: action.entity === "task" && action.op === "create" ? action.payload.body : "",
    },
  ];
  if (action.entity === "document" && action.op === "update") {
    for (const { key, value } of action.payload.changes) {
      if (value === "") continue;
      content.push({
        kind: "fieldValue",
        text: formatField({ documentId: action.entityId, key, value }),
      });
    }
  }
  return content.filter(({ text }) => text !== "");
}
