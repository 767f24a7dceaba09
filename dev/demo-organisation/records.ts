import type { DirectoryRecord } from "@/api/generated";

type RecordRow = [id: string, title: string, ...values: string[]];

function buildDirectory(name: string, labels: string[], rows: RecordRow[]): DirectoryRecord[] {
  return rows.map(([id, title, ...values]) => ({
    id,
    directoryName: name,
    title,
    fields: Object.fromEntries(labels.map((label, index) => [label, values[index] ?? ""])),
  }));
}

export const records = [
  ...buildDirectory(
    "Counterparties",
    ["Tax number", "City", "Contact"],
    [
      ["severstroy", "Severstroy LLC", "3500000010", "Cherepovets", "Oleg Rudakov"],
      ["yuzhny-terminal", "Yuzhny Terminal JSC", "5000000041", "Domodedovo", "Inna Streltsova"],
      ["anatolia", "Anatolia Racking Ltd", "0000000019", "Bursa", "Emre Aydin"],
      ["volga-cement", "Volga Cement JSC", "6400000052", "Saratov", "Petr Zimin"],
      ["meridian-audit", "Meridian Audit LLC", "7700000063", "Moscow", "Larisa Titova"],
      ["baltic-crane", "Baltic Crane Hire LLC", "7800000074", "St Petersburg", "Anton Reut"],
    ],
  ),
  ...buildDirectory(
    "Cost centres",
    ["Code", "Owner"],
    [
      ["cc-podolsk", "Podolsk warehouse, phase 2", "410", "Roman Gusev"],
      ["cc-logistics", "Storage and transport", "320", "Alexey Volkov"],
      ["cc-office", "Head office", "100", "Daria Frolova"],
      ["cc-it", "IT and communications", "150", "Kirill Egorov"],
    ],
  ),
  ...buildDirectory(
    "Departments",
    ["Head", "Office", "Extension"],
    [
      ["dep-finance", "Finance", "Anna Belova", "Floor 4", "410"],
      ["dep-procurement", "Procurement", "Maria Kuznetsova", "Floor 3", "305"],
      ["dep-legal", "Legal", "Olga Novikova", "Floor 4", "422"],
      ["dep-hr", "Human Resources", "Elena Petrova", "Floor 2", "201"],
    ],
  ),
  ...buildDirectory(
    "Контрагенты",
    ["ИНН", "Город", "Контакт"],
    [
      ["uraltrans", "ООО «УралТрансЛогистик»", "6600000085", "Екатеринбург", "Глеб Шестаков"],
      ["uralkrovlya", "ООО «Уралкровля»", "6600000030", "Первоуральск", "Андрей Белых"],
      ["stroydvor", "ООО «СтройДвор Тюмень»", "7200000096", "Тюмень", "Лидия Назарова"],
      ["podyom", "ООО «Подъём-Сервис»", "7400000107", "Челябинск", "Марат Юсупов"],
      ["skladtekhnika", "АО «Складтехника»", "5900000118", "Пермь", "Нина Чернова"],
    ],
  ),
  ...buildDirectory(
    "Статьи затрат",
    ["Код", "Ответственный"],
    [
      ["cc-freight", "Грузоперевозки", "620", "Руслан Галиев"],
      ["cc-equipment", "Складская техника", "640", "Артём Тихонов"],
      ["cc-goods", "Товары для перепродажи", "610", "Зоя Ильина"],
    ],
  ),
];
