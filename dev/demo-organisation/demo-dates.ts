import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import { isFuture } from "date-fns/isFuture";
import { parse } from "date-fns/parse";
import { subMinutes } from "date-fns/subMinutes";

/** The local `time` (HH:mm) of the day that is `dayOffset` days from today. */
export function getDayTime(dayOffset: number, time: string): string {
  return parse(time, "HH:mm", addDays(new Date(), dayOffset)).toISOString();
}

/** `time` today, or the end of today once it has passed, so that the Today group is never empty. */
export function getTodayDeadline(time: string): string {
  const deadline = getDayTime(0, time);
  return isFuture(deadline) ? deadline : endOfDay(new Date()).toISOString();
}

export function getMinutesAgo(minuteCount: number): string {
  return subMinutes(new Date(), minuteCount).toISOString();
}
