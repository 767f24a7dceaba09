import type { Translation } from "../../translation";
import type { profile as english } from "../en/profile";

export const profile: Translation<typeof english> = {
  title: "Профиль",
  syncNow: "Обновить",
  saveCopy: "Сохранить копию файла",
  retryAll: "Повторить все",
  showMore: "Показать ещё ({{remainingCount}})",
  allSynced: "Всё отправлено",
  waiting_one: "{{count}} изменение в очереди",
  waiting_few: "{{count}} изменения в очереди",
  waiting_many: "{{count}} изменений в очереди",
  waiting_other: "{{count}} изменения в очереди",
  nextAttempt: "Следующая попытка через {{duration}}",
  waitingForConnection: "Ждёт подключения",
  waitingForSignIn: "Ждёт вашего входа",
  waitingToSend: "Ждёт отправки",
  language: "Язык",
  theme: "Тема",
  themes: {
    system: "Как в системе",
    light: "Светлая",
    dark: "Тёмная",
  },
  versions: "Параф {{appVersion}} · сервер {{backendVersion}}",
  signOut: {
    label: "Выйти",
    title: "Выйти из учётной записи?",
    message: "Скачанные файлы, черновики и ключи подписи будут удалены с этого устройства.",
    unsynced_one: "{{count}} изменение не отправлено и будет потеряно.",
    unsynced_few: "{{count}} изменения не отправлены и будут потеряны.",
    unsynced_many: "{{count}} изменений не отправлены и будут потеряны.",
    unsynced_other: "{{count}} изменения не отправлены и будут потеряны.",
    confirm: "Выйти",
    confirmLoss: "Всё равно выйти",
  },
  password: {
    title: "Сменить пароль",
    current: "Текущий пароль",
    changed: "Пароль изменён",
    needsConnection: "Для смены пароля нужна связь с сервером.",
  },
};
