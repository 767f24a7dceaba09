export const messages = {
  employeesTitle: { en: "Import employees", ru: "Импорт сотрудников" },
  recordsTitle: { en: "Import a directory", ru: "Импорт справочника" },
  employeesText: {
    en: "The columns are login, name and department, and optionally position and active. A known login updates that employee. You see a preview before anything changes.",
    ru: "Столбцы: логин, ФИО и подразделение, по желанию — должность и активен. Сотрудник с известным логином обновляется. До изменений вы увидите предпросмотр.",
  },
  recordsText: {
    en: "The file needs a title column and may have an id column. Every other column becomes a field. A known id, or else a known title, updates that record. You see a preview before anything changes.",
    ru: "Нужен столбец «Наименование», можно добавить столбец id. Остальные столбцы станут полями. Запись с известным id, а без него — с известным наименованием, обновляется. До изменений вы увидите предпросмотр.",
  },
  fileHint: {
    en: "CSV or XLSX, up to {rows} rows and {size} MB",
    ru: "CSV или XLSX, до {rows} строк и {size} МБ",
  },
  encoding: { en: "Encoding of a CSV file", ru: "Кодировка файла CSV" },
  preview: { en: "Preview", ru: "Предпросмотр" },
  refused: {
    en: "Nothing was imported. Correct these rows and upload the file again.",
    ru: "Ничего не импортировано. Исправьте эти строки и загрузите файл заново.",
  },
  moreErrors: {
    en: "Only the first {count} errors are shown.",
    ru: "Показаны только первые {count} ошибок.",
  },
  row: { en: "Row", ru: "Строка" },
  rowNumber: { en: "Row {row}", ru: "Строка {row}" },
  column: { en: "Column", ru: "Столбец" },
  error: { en: "Error", ru: "Ошибка" },
  created: { en: "New", ru: "Новых" },
  updated: { en: "Changed", ru: "С изменениями" },
  unchanged: { en: "Unchanged", ru: "Без изменений" },
  total: { en: "Rows in the file", ru: "Строк в файле" },
  firstRows: { en: "First rows", ru: "Первые строки" },
  apply: { en: "Import all rows", ru: "Импортировать все строки" },
  deactivations: {
    en: "Employees to be deactivated: {count}. Approvals and signings that wait for them are aborted, and other assignments go to their authors. To avoid this, reassign their work first.",
    ru: "Будет отключено сотрудников: {count}. Согласования и подписания, которые их ждут, прекратятся, а остальные задания получат авторы задач. Чтобы этого избежать, сначала передайте задания.",
  },
  ignoredColumns: {
    en: "These columns are not imported: {columns}.",
    ru: "Эти столбцы не импортируются: {columns}.",
  },
  applied: { en: "All rows are imported.", ru: "Все строки импортированы." },
  passwords: { en: "One-time passwords", ru: "Одноразовые пароли" },
  passwordsText: {
    en: "New employees sign in with these passwords and then choose their own. The file can be downloaded only once.",
    ru: "Новые сотрудники входят с этими паролями и затем придумывают свои. Файл можно скачать только один раз.",
  },
  passwordsGone: {
    en: "The passwords were already downloaded. If one is lost, reset it on the employee’s page.",
    ru: "Пароли уже скачаны. Если пароль потерян, сбросьте его на странице сотрудника.",
  },
  download: { en: "Download the passwords", ru: "Скачать пароли" },
};
