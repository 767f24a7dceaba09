import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { enGB } from "date-fns/locale/en-GB";
import { ru } from "date-fns/locale/ru";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

import type { Language } from "./language";

/** A string is ISO 8601. One without a time is that day in the device's time zone. */
type DateInput = Date | number | string;

export type DateFormatters = {
  /** "5 Jan", with the year when it differs from `now` or `now` is omitted. */
  formatDate: (value: DateInput, now?: DateInput) => string;
  /** "5 Jan, 10:24" */
  formatDateTime: (value: DateInput, now?: DateInput) => string;
  /** "today, 09:12", for use inside a sentence. */
  formatRelativeDateTime: (value: DateInput, now: DateInput) => string;
  /** "14:00", "Yesterday", "Thu" or "21 Jan", for the corner of a row. */
  formatShortDate: (value: DateInput, now: DateInput) => string;
  /** "2 days late" once passed, otherwise the short date. */
  formatShortDeadline: (deadline: DateInput, now: DateInput) => string;
  /** "Due 9 Jan · 2 days late" or "Due today, 18:00". */
  formatDeadline: (deadline: DateInput, now: DateInput) => string;
};

function parseDate(value: DateInput): Date {
  return typeof value === "string" ? parseISO(value) : new Date(value);
}

export function createDateFormatters(language: Language, t: TFunction): DateFormatters {
  const locale = language === "ru" ? ru : enGB;
  const formatPattern = (value: DateInput, pattern: string): string =>
    format(parseDate(value), pattern, { locale });
  const getDayOffset = (value: DateInput, now: DateInput): number =>
    differenceInCalendarDays(parseDate(value), parseDate(now));

  function formatDate(value: DateInput, now?: DateInput): string {
    const isCurrentYear = now !== undefined && isSameYear(parseDate(value), parseDate(now));
    return formatPattern(value, isCurrentYear ? "d MMM" : "d MMM yyyy");
  }

  function formatDateTime(value: DateInput, now?: DateInput): string {
    return `${formatDate(value, now)}, ${formatPattern(value, "HH:mm")}`;
  }

  function formatRelativeDateTime(value: DateInput, now: DateInput): string {
    const time = formatPattern(value, "HH:mm");
    const dayOffset = getDayOffset(value, now);
    if (dayOffset === 0) return t("format.todayAt", { time });
    if (dayOffset === -1) return t("format.yesterdayAt", { time });
    if (dayOffset === 1) return t("format.tomorrowAt", { time });
    return formatDateTime(value, now);
  }

  function formatShortDate(value: DateInput, now: DateInput): string {
    const dayOffset = getDayOffset(value, now);
    if (dayOffset === 0) return formatPattern(value, "HH:mm");
    if (dayOffset === -1) return t("format.yesterday");
    if (dayOffset === 1) return t("format.tomorrow");
    const weekdayPattern = language === "ru" ? "EEEEEE" : "EEE";
    if (dayOffset > 1 && dayOffset < 7) return formatPattern(value, weekdayPattern);
    return formatDate(value, now);
  }

  function formatLateness(deadline: DateInput, now: DateInput): string {
    const hourCount = differenceInHours(parseDate(now), parseDate(deadline));
    if (hourCount >= 24) return t("format.daysLate", { count: getDayOffset(now, deadline) });
    if (hourCount >= 1) return t("format.hoursLate", { count: hourCount });
    const minuteCount = differenceInMinutes(parseDate(now), parseDate(deadline));
    return t("format.minutesLate", { count: Math.max(1, minuteCount) });
  }

  return {
    formatDate,
    formatDateTime,
    formatRelativeDateTime,
    formatShortDate,
    formatShortDeadline: (deadline, now) =>
      parseDate(deadline) < parseDate(now)
        ? formatLateness(deadline, now)
        : formatShortDate(deadline, now),
    formatDeadline: (deadline, now) =>
      parseDate(deadline) < parseDate(now)
        ? `${t("format.due", { date: formatDate(deadline, now) })} · ${formatLateness(deadline, now)}`
        : t("format.due", { date: formatRelativeDateTime(deadline, now) }),
  };
}
