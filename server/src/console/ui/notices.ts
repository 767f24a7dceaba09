import type { Message } from "../../localization/message.js";

/** Confirmations that a redirect names in its `notice` parameter. */
const notices = {
  saved: { en: "Saved.", ru: "Сохранено." },
  deleted: { en: "The record is deleted.", ru: "Запись удалена." },
  revoked: { en: "Revoked.", ru: "Отзыв выполнен." },
  licenceInstalled: { en: "The licence is installed.", ru: "Лицензия установлена." },
  deactivated: { en: "The employee is deactivated.", ru: "Сотрудник отключён." },
  reassigned: { en: "The open assignments are reassigned.", ru: "Открытые задания переданы." },
  seatReleased: { en: "The seat is free.", ru: "Место освобождено." },
  sessionEnded: { en: "The device’s session has ended.", ru: "Сеанс на устройстве завершён." },
  wipeRequested: {
    en: "The device will erase its data at its next contact with the gateway.",
    ru: "Устройство сотрёт данные при следующем обращении к шлюзу.",
  },
  certificateAdded: { en: "The certificate is added.", ru: "Сертификат добавлен." },
  passwordChanged: { en: "Your password is changed.", ru: "Пароль изменён." },
};
export type Notice = keyof typeof notices;

export function findNotice(name: string | undefined): Message | undefined {
  return Object.entries(notices).find(([key]) => key === name)?.[1];
}
