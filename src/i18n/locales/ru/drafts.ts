import type { Translation } from "../../translation";
import type { drafts as english } from "../en/drafts";

export const drafts: Translation<typeof english> = {
  writeFailed: "Черновик не сохранён. Освободите место на устройстве.",
  tooLong: "Текст слишком длинный для черновика. Сократите его.",
  leaveTitle: "Выйти без сохранения?",
  leaveMessage: "Черновик не сохранён, последние изменения будут потеряны.",
  leave: "Выйти",
};
