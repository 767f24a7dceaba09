import type { Translation } from "../../translation";
import type { attachments as english } from "../en/attachments";

export const attachments: Translation<typeof english> = {
  title: "Вложения",
  version: "версия {{number}}",
  notArrived: "Ещё нет на устройстве",
  kinds: { document: "Документ", record: "Запись справочника" },
  picker: {
    search: "Название или номер",
    source: "Откуда вложить",
    documents: "Документы",
    noDocuments: "Документы не найдены",
    noDocumentsHint: "Ищите по названию, номеру или автору.",
    limit: "В задаче может быть не больше {{limit}} вложений.",
  },
};
