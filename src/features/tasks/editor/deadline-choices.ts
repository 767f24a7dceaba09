import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

const WORKDAY_END = { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 };
const DAY_END = { hours: 23, minutes: 59, seconds: 59, milliseconds: 0 };

export const DEADLINE_CHOICES = ["today", "tomorrow", "nextWeek"] as const;

type DeadlineChoice = (typeof DEADLINE_CHOICES)[number];

const DAY_OFFSETS: Record<DeadlineChoice, number> = { today: 0, tomorrow: 1, nextWeek: 7 };

/** The end of that working day in the device's time zone, or midnight once it has passed. */
export function getQuickDeadline(choice: DeadlineChoice, now: Date): Date {
  const workdayEnd = set(addDays(now, DAY_OFFSETS[choice]), WORKDAY_END);
  return workdayEnd > now ? workdayEnd : set(now, DAY_END);
}
