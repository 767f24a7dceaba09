import type { Translation } from "../../translation";
import type { inbox as english } from "../en/inbox";

export const inbox: Translation<typeof english> = {
  title: "Входящие",
  filterLabel: "Какие задания показать",
  filters: { active: "Активные", new: "Новые", inProgress: "В работе", done: "Выполненные" },
  groups: { today: "Сегодня", overdue: "Просрочено", later: "Позже" },
  sort: {
    title: "Сортировка",
    deadline: "По сроку",
    receivedAt: "По дате получения",
    completedAt: "По дате выполнения",
    completedAtHint: "Покажет выполненные задания",
  },
  search: {
    open: "Искать во входящих",
    close: "Закрыть поиск",
    label: "Тема, автор или текст",
    kindLabel: "Вид задания",
    allKinds: "Все виды",
  },
  row: {
    unread: "Не прочитано",
    attachments_one: "{{count}} вложение",
    attachments_few: "{{count}} вложения",
    attachments_many: "{{count}} вложений",
    attachments_other: "{{count}} вложения",
    draft: "Ваш комментарий: {{text}}",
    select: "Выбрать",
  },
  empty: {
    title: "Заданий нет",
    active: "Новые появятся здесь, как только поступят.",
    new: "Вы открыли все задания.",
    inProgress: "Здесь ждут решения задания, которые вы уже открыли.",
    done: "Здесь хранятся задания, которые вы выполнили.",
    noMatches: "Ничего не найдено",
    noMatchesHint: "Попробуйте другие слова, другой вид или фильтр.",
    reset: "Сбросить поиск",
  },
  noSelection: "Выберите задание",
  noSelectionHint: "Оно откроется здесь, рядом со списком.",
  selection: { title: "Выбрано: {{count}}", all: "Выбрать все" },
  readyOffline: "Доступно без сети: {{readyCount}} из {{totalCount}}",
  openNext: "Открывать следующее задание",
  openNextHint: "После решения, вместо возврата во «Входящие»",
};
