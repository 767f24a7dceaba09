import type { Translation } from "../../translation";
import type { format as english } from "../en/format";

export const format: Translation<typeof english> = {
  todayAt: "сегодня в {{time}}",
  yesterdayAt: "вчера в {{time}}",
  tomorrowAt: "завтра в {{time}}",
  yesterday: "Вчера",
  tomorrow: "Завтра",
  due: "Срок {{date}}",
  minutesLate: "{{count}} мин назад",
  hoursLate_one: "{{count}} час назад",
  hoursLate_few: "{{count}} часа назад",
  hoursLate_many: "{{count}} часов назад",
  hoursLate_other: "{{count}} часа назад",
  daysLate_one: "{{count}} день назад",
  daysLate_few: "{{count}} дня назад",
  daysLate_many: "{{count}} дней назад",
  daysLate_other: "{{count}} дня назад",
  seconds: "{{count}} с",
  minutes: "{{count}} мин",
  bytes: "{{size}} Б",
  kilobytes: "{{size}} КБ",
  megabytes: "{{size}} МБ",
  gigabytes: "{{size}} ГБ",
};
