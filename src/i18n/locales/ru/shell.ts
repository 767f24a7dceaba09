import type { Translation } from "../../translation";
import type { shell as english } from "../en/shell";

export const shell: Translation<typeof english> = {
  tabs: {
    inbox: "Входящие",
    tasks: "Задачи",
    documents: "Документы",
    search: "Поиск",
    profile: "Профиль",
  },
  backToInbox: "Во входящие",
  notFound: {
    title: "Здесь ничего нет",
    message: "Ссылка не ведёт ни на один экран приложения.",
  },
  crash: {
    title: "Что-то пошло не так",
    message: "Всё, что вы сохранили, осталось на устройстве.",
  },
  storageFailure: {
    title: "Не удалось открыть ваши данные",
    message: "Ничего не удалено. Освободите место или перезагрузите устройство и повторите.",
  },
};
