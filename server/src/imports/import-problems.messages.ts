export const fileProblems = {
  wrongEncoding: {
    en: "The file is not {encoding} text. Choose its encoding: windows-1251 for CSV from Russian Excel, utf-16le for Unicode text. Or save it as XLSX or CSV UTF-8.",
    ru: "Файл не в кодировке {encoding}. Выберите кодировку: windows-1251 для CSV из русского Excel, utf-16le для текста Юникод. Или сохраните файл как XLSX или CSV UTF-8.",
  },
  legacyWorkbook: {
    en: "This is an old XLS workbook or one with a password. Save it as XLSX without a password.",
    ru: "Это старая книга XLS или книга с паролем. Сохраните её как XLSX без пароля.",
  },
  damagedWorkbook: {
    en: "The file is not a readable XLSX workbook. Open it in Excel and save it as XLSX.",
    ru: "Файл не читается как книга XLSX. Откройте его в Excel и сохраните как XLSX.",
  },
  unclosedQuote: {
    en: "A quotation mark in row {row} is never closed. Close or remove it.",
    ru: "В строке {row} не закрыта кавычка. Закройте или удалите её.",
  },
  tooLarge: {
    en: "The file is larger than {limit} MB. Split it.",
    ru: "Файл больше {limit} МБ. Разделите его.",
  },
  unpacksTooLarge: {
    en: "The workbook unpacks to more than {limit} MB. Keep only the sheet to import, or save it as CSV.",
    ru: "В распакованном виде книга больше {limit} МБ. Оставьте только нужный лист или сохраните его как CSV.",
  },
  tooManyCells: {
    en: "A sheet spans more than {limit} cells. Delete the cells outside the table.",
    ru: "На листе больше {limit} ячеек. Удалите ячейки вне таблицы.",
  },
  tooManyRows: {
    en: "The file has more than {limit} rows. Split it.",
    ru: "В файле больше {limit} строк. Разделите его.",
  },
  noHeader: {
    en: "No header row was found. It must name these columns: {columns}.",
    ru: "Не найдена строка заголовков. В ней нужны столбцы: {columnsInRussian}.",
  },
  severalSheets: {
    en: "Several sheets have a table to import: {sheets}. Keep one of them.",
    ru: "Таблица для импорта есть на нескольких листах: {sheets}. Оставьте один.",
  },
  duplicateColumn: {
    en: "The columns “{first}” and “{second}” mean the same. Keep one of them.",
    ru: "Столбцы «{first}» и «{second}» означают одно и то же. Оставьте один.",
  },
  splitName: {
    en: "The name is split between the columns “{first}” and “{second}”. Join its parts in one column, “Full name”.",
    ru: "Имя разделено между столбцами «{first}» и «{second}». Объедините его части в один столбец «ФИО».",
  },
  noRows: {
    en: "The file has no rows below its header.",
    ru: "В файле нет строк после заголовков.",
  },
};

export const rowProblems = {
  extraCells: {
    en: "“{value}” has no column header. Name the column, or put a value that contains the separator in quotes",
    ru: "У значения «{value}» нет заголовка. Назовите столбец или возьмите значение с разделителем в кавычки",
  },
  missingCells: {
    en: "The row ends before this column",
    ru: "Строка заканчивается раньше этого столбца",
  },
  mergedRows: {
    en: "The value runs into the next rows. Check its quotation marks",
    ru: "Значение захватывает следующие строки. Проверьте кавычки",
  },
  damagedValue: {
    en: "“{value}” is a spreadsheet error, a rounded number or garbled text. Type the value again as text",
    ru: "«{value}» — ошибка таблицы, округлённое число или испорченный текст. Введите значение заново как текст",
  },
  duplicate: { en: "“{value}” is already in row {row}", ru: "«{value}» уже есть в строке {row}" },
  notBoolean: { en: "“{value}” is neither yes nor no", ru: "«{value}» — не «да» и не «нет»" },
  invalidId: {
    en: "Use up to 100 Latin letters, digits and . _ : -",
    ru: "Допустимо до 100 латинских букв, цифр и знаков . _ : -",
  },
  foreignId: {
    en: "This id belongs to a record in “{directory}”",
    ru: "Этот id занят записью справочника «{directory}»",
  },
  ambiguousTitle: {
    en: "Several records have this title. Add an id column",
    ru: "С таким наименованием несколько записей. Добавьте столбец id",
  },
};
