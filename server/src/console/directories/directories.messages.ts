export const messages = {
  subtitle: {
    en: "Reference data that every device keeps offline",
    ru: "Справочные данные, доступные на устройствах без сети",
  },
  directory: { en: "Directory", ru: "Справочник" },
  directoryHint: {
    en: "Choose one, or type a new name",
    ru: "Выберите из списка или введите новое название",
  },
  recordCount: { en: "Records", ru: "Записей" },
  title: { en: "Title", ru: "Наименование" },
  search: { en: "Title or any field", ru: "Наименование или любое поле" },
  add: { en: "Add a record", ru: "Добавить запись" },
  newRecord: { en: "New record", ru: "Новая запись" },
  fieldName: { en: "Field", ru: "Поле" },
  fieldValue: { en: "Value", ru: "Значение" },
  fieldsHint: { en: "A field without a value is removed.", ru: "Поле без значения удаляется." },
  duplicateField: { en: "Another field has this name", ru: "Поле с таким названием уже есть" },
  emptyTitle: { en: "No records yet", ru: "Записей пока нет" },
  emptyHint: {
    en: "Import counterparties, projects or any other list from a CSV or XLSX file.",
    ru: "Импортируйте контрагентов, проекты или любой другой список из файла CSV или XLSX.",
  },
  delete: { en: "Delete", ru: "Удалить" },
  deleteTitle: { en: "Delete the record?", ru: "Удалить запись?" },
  deleteText: {
    en: "It disappears from every device, and tasks and documents that refer to it no longer show it. This cannot be undone.",
    ru: "Она исчезнет со всех устройств и перестанет показываться в задачах и документах. Отменить это нельзя.",
  },
};
