import type { Translation } from "../../translation";
import type { common as english } from "../en/common";

export const common: Translation<typeof english> = {
  back: "Назад",
  cancel: "Отмена",
  clear: "Очистить",
  close: "Закрыть",
  delete: "Удалить",
  done: "Готово",
  hidePassword: "Скрыть пароль",
  loading: "Загрузка",
  moreActions: "Другие действия",
  off: "Выкл.",
  on: "Вкл.",
  remove: "Убрать: {{name}}",
  retry: "Повторить",
  save: "Сохранить",
  saveFailed: "Не удалось сохранить на устройстве. Освободите место и повторите.",
  showPassword: "Показать пароль",
  tooLong: "Не больше {{limit, number}} символов. Сейчас {{length, number}}.",
  undo: "Отменить",
};
