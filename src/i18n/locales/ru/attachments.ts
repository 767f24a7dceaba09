import type { Translation } from "../../translation";
import type { attachments as english } from "../en/attachments";

export const attachments: Translation<typeof english> = {
  title: "Вложения",
  version: "версия {{number}}",
  notArrived: "Ещё нет на устройстве",
  kinds: { document: "Документ", record: "Запись справочника" },
};
