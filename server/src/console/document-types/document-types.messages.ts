export const messages = {
  subtitle: {
    en: "The fields on each kind of document card",
    ru: "Поля карточки для каждого вида документа",
  },
  add: { en: "Add a type", ru: "Добавить вид" },
  newType: { en: "New document type", ru: "Новый вид документа" },
  numberPrefix: { en: "Number prefix", ru: "Префикс номера" },
  numberPrefixHint: { en: "Starts each registration number", ru: "Начало регистрационного номера" },
  field: { en: "Field", ru: "Поле" },
  key: { en: "Key for the back end", ru: "Ключ для интеграции" },
  kind: { en: "Kind", ru: "Тип" },
  text: { en: "Text", ru: "Текст" },
  number: { en: "Number", ru: "Число" },
  date: { en: "Date", ru: "Дата" },
  record: { en: "Directory: {directory}", ru: "Справочник: {directory}" },
  required: { en: "Required", ru: "Обязательное" },
  fieldsHint: {
    en: "Clear a field’s name to remove it; documents keep their values. Values are stored under the key, so do not change it later. An empty key takes the field’s name.",
    ru: "Чтобы убрать поле, очистите его название: значения в документах сохранятся. Они хранятся по ключу, поэтому не меняйте его. Пустой ключ заменяется названием поля.",
  },
  duplicateKey: { en: "Another field has this key", ru: "Поле с таким ключом уже есть" },
  emptyTitle: { en: "No document types yet", ru: "Видов документов пока нет" },
  emptyHint: {
    en: "Employees need a type to create a document. Add one, such as Contract or Memo.",
    ru: "Без вида сотрудники не смогут создать документ. Добавьте первый, например «Договор» или «Служебная записка».",
  },
};
