import type { TFunction } from "@/i18n";
import type { OutboxAction } from "@/sync/outbox/outbox-item";

const DOCUMENT_TITLE_KEYS = {
  create: "sync.item.createDocument",
  update: "sync.item.editFields",
  delete: "sync.item.deleteDocument",
} as const;

export function getItemTitle(action: OutboxAction, t: TFunction): string {
  const { title } = action;
  switch (action.entity) {
    case "assignment":
      if (action.op === "update") return t("sync.item.mark", { title });
      return t(`sync.item.${action.payload.result}`, { title });
    case "task":
      if (action.op === "update") return t("sync.item.abortTask", { title });
      return t(
        action.payload.parentTaskId === null ? "sync.item.startTask" : "sync.item.startSubtask",
        { title },
      );
    case "document":
      return t(DOCUMENT_TITLE_KEYS[action.op], { title });
    case "documentVersion":
      return t("sync.item.createVersion", { title });
    case "signature":
      return t("sync.item.sign", { title });
    case "documentMark":
    case "notification":
      return t("sync.item.mark", { title });
  }
}
