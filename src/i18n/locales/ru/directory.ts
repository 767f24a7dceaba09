import type { Translation } from "../../translation";
import type { directory as english } from "../en/directory";

export const directory: Translation<typeof english> = {
  title: "Справочники",
  search: "Название или реквизит",
  recordCount_one: "{{count, number}} запись",
  recordCount_few: "{{count, number}} записи",
  recordCount_many: "{{count, number}} записей",
  recordCount_other: "{{count, number}} записи",
  noDirectories: "Справочников нет",
  noRecords: "Записей нет",
  noRecordsHint: "Записи, которые добавит организация, появятся здесь после синхронизации.",
  noMatches: "Записи не найдены",
  noMatchesHint: "Проверьте написание или сократите запрос.",
  noSelection: "Выберите запись",
  noSelectionHint: "Её карточка откроется здесь.",
  noFields: "Других сведений в записи нет.",
  notFound: "Запись не найдена",
  notFoundHint: "Её удалили из справочника, или она ещё не загрузилась на устройство.",
  open: "Открыть справочники",
  send: "Отправить вложением",
};
