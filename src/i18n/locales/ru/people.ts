import type { Translation } from "../../translation";
import type { people as english } from "../en/people";

export const people: Translation<typeof english> = {
  unknown: "Неизвестный сотрудник",
  search: "Имя, должность или отдел",
  recent: "Недавние",
  everyone: "Все сотрудники",
  noMatches: "Сотрудники не найдены",
  noMatchesHint: "Проверьте написание или введите фамилию либо отдел.",
  emptyHint: "Сотрудники появятся здесь после синхронизации.",
};
