import type { Translation } from "../../translation";
import type { viewer as english } from "../en/viewer";

export const viewer: Translation<typeof english> = {
  openExternally: "Открыть в другом приложении",
  openFailed: "Не удалось открыть другое приложение.",
  editContent: "Изменить содержимое",
  olderVersion: "Это версия {{number}}. Есть более новая.",
  showLatest: "К последней",
  omittedContent:
    "Часть рисунков или вложенных объектов здесь не видна. Их покажет другое приложение.",
  openOriginal: "Открыть",
  pageNumber: "{{pageNumber}} из {{pageCount}}",
  pageLabel: "Страница {{pageNumber}} из {{pageCount}}",
  notFound: {
    title: "Документ не найден",
    message: "Он удалён, или у вас больше нет к нему доступа.",
  },
  download: {
    progress: "{{received}} из {{total}}",
    notDownloaded: "Файл не скачан",
    offline: "Нет связи. Файл откроется здесь, как только она появится.",
    download: "Скачать",
  },
  problem: {
    empty: { title: "Файл пуст", message: "В этой версии нет содержимого." },
    corrupt: {
      title: "Не удаётся показать файл",
      message:
        "Он повреждён, или его формат не соответствует имени. Возможно, его откроет другое приложение.",
    },
    unsupported: {
      title: "Для этого формата нет просмотра",
      message: "Файл уже на устройстве. Откройте его в подходящем приложении.",
    },
    tooLarge: {
      title: "Текст слишком большой",
      message: "Тексты больше 2 МБ открываются в другом приложении.",
    },
  },
  password: {
    title: "PDF защищён паролем",
    label: "Пароль документа",
    wrong: "Неверный пароль. Попробуйте ещё раз.",
    open: "Открыть",
  },
  encoding: {
    title: "Выберите кодировку",
    message: "Файл сохранён не в UTF-8. Выберите вариант, в котором текст читается правильно.",
    invalid: "Файл не в этой кодировке",
    current: "Кодировка {{encoding}}",
    change: "Сменить",
  },
};
