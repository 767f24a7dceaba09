import type { Translation } from "../../translation";
import type { search as english } from "../en/search";

export const search: Translation<typeof english> = {
  label: "Название, номер или автор",
  offline: "Нет связи. Ищем только на этом устройстве.",
  gatewayFailed: "Показано только то, что есть на устройстве.",
  searchingGateway: "Ищем на сервере",
  sections: {
    documents: "Документы",
    tasks: "Задачи",
    records: "Справочники",
    gateway: "Документы на сервере",
  },
  showMore: "Показать ещё",
  showMoreOf: "Показать ещё: {{section}}",
  refine: "На сервере есть и другие совпадения. Добавьте слово, чтобы уточнить запрос.",
  recent: "Недавние запросы",
  clearRecent: "Очистить недавние запросы",
  start: "Найдите документ",
  startHint: "Введите название, номер или автора. Найдутся также задачи и записи справочников.",
  noMatches: "Ничего не найдено",
  noMatchesHint: "Проверьте написание или сократите запрос.",
  noMatchesOfflineHint: "На устройстве совпадений нет. Возможно, они есть на сервере.",
  noSelection: "Ничего не выбрано",
  noSelectionHint: "Выберите результат, чтобы увидеть его здесь.",
};
