import type { Translation } from "../../translation";
import type { files as english } from "../en/files";

export const files: Translation<typeof english> = {
  downloadForOffline: "Скачать на устройство",
  downloadNamed: "Скачать на устройство: {{name}}",
  cancelNamed: "Отменить скачивание: {{name}}",
  downloading: "Скачивается",
  downloaded: "Скачан",
  notUploaded: "Ещё не отправлен",
  uploadFailed: "Не отправлен",
  tooLarge: "Файл больше {{limit}}. Выберите файл поменьше.",
  failure: {
    interrupted: "Скачивание продолжится, когда появится связь с сервером.",
    unavailable: "Файла больше нет на сервере, или у вас нет к нему доступа.",
    diskFull: "На устройстве не хватает места. Освободите его и повторите.",
    hashMismatch: "Файл повредился при передаче. Скачайте его заново.",
  },
  storage: {
    title: "Файлы на устройстве",
    usage: "{{used}} из {{limit}}",
    usageLabel: "Занято места",
    fileCount_one: "{{count}} файл на устройстве",
    fileCount_few: "{{count}} файла на устройстве",
    fileCount_many: "{{count}} файлов на устройстве",
    fileCount_other: "{{count}} файла на устройстве",
    readiness: "Заданий доступно без сети: {{readyCount}} из {{openCount}}",
    overLimit: "Избранное и неотправленные файлы хранятся даже сверх лимита.",
    automatic: "Автоматическое скачивание",
    wifiOnly: "Только по Wi-Fi",
    wifiOnlyHint: "Вложения активных заданий и избранное",
    limit: "Лимит",
    limitHint:
      "Когда лимит исчерпан, первыми удаляются файлы, которые вы давно не открывали. Избранное, неотправленные файлы и карточки документов остаются.",
    clear: "Удалить скачанные файлы",
    clearTitle: "Удалить скачанные файлы?",
    clearMessage:
      "Избранное, неотправленные файлы и карточки документов останутся. Вложения активных заданий скачаются снова при следующей синхронизации.",
    cleared: "Освобождено: {{size}}",
  },
};
