import { getFormatters } from "@/i18n/formatters";
import { getInitials } from "@/i18n/names";

const english = getFormatters("en");
const russian = getFormatters("ru");
const NOW = "2027-01-11T09:30:00";

describe("formatShortDeadline", () => {
  it.each([
    ["2027-01-11T14:00:00", "14:00", "14:00"],
    ["2027-01-12T08:00:00", "Tomorrow", "Завтра"],
    ["2027-01-14T18:00:00", "Thu", "чт"],
    ["2027-01-21T18:00:00", "21 Jan", "21 янв."],
    ["2028-01-21T18:00:00", "21 Jan 2028", "21 янв. 2028"],
    ["2027-01-11T09:29:50", "1 min late", "1 мин назад"],
    ["2027-01-10T22:00:00", "11 hours late", "11 часов назад"],
    ["2027-01-09T18:00:00", "2 days late", "2 дня назад"],
    ["2026-12-21T09:00:00", "21 days late", "21 день назад"],
  ])("words %s as %s", (deadline, expectedEnglish, expectedRussian) => {
    expect(english.formatShortDeadline(deadline, NOW)).toBe(expectedEnglish);
    expect(russian.formatShortDeadline(deadline, NOW)).toBe(expectedRussian);
  });
});

it("gives both the date and the lateness of a passed deadline", () => {
  expect(english.formatDeadline("2027-01-09T18:00:00", NOW)).toBe("Due 9 Jan · 2 days late");
});

it("keeps every digit of an amount that a double cannot hold", () => {
  expect(english.formatAmount("-12345678901234567.89")).toBe("-12,345,678,901,234,567.89");
});

it("uses Russian separators and pads the fraction", () => {
  expect(russian.formatAmount("1286400.5", 2)).toBe("1\u00A0286\u00A0400,50");
});

it.each([
  [0, "0 B"],
  [86_016, "84 KB"],
  [1_258_291, "1.2 MB"],
  [52_428_800, "50 MB"],
  [1024 ** 3, "1 GB"],
])("words %d bytes as %s", (sizeBytes, expected) => {
  expect(english.formatFileSize(sizeBytes)).toBe(expected);
});

it.each([
  ["Maria Kuznetsova", "MK"],
  ["  семёнов илья петрович ", "СИ"],
  ["ООО «Северстрой»", "ОС"],
  ["", ""],
])("takes the initials of %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
