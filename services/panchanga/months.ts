import {
  countDaysBetween,
  getWeekday,
  toMonthKey,
  type DayKey,
  type MonthKey,
} from "@/services/dates";

import type { Almanac } from "./almanac";
import type { Observance } from "./types";

export interface CalendarDay {
  day: DayKey;
  /** What is observed on the day, in order of precedence. */
  observances: Observance[];
}

interface CalendarMonth {
  days: CalendarDay[];
  /** Empty outside the data. */
  lunarMonths: string[];
}

export function shiftMonth(month: MonthKey, monthCount: number): MonthKey {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return toMonthKey(date.toISOString());
}

export function getCalendarMonth(almanac: Almanac, month: MonthKey): CalendarMonth {
  const dayKeys = Array.from(
    { length: countDaysBetween(`${month}-01`, `${shiftMonth(month, 1)}-01`) },
    (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`,
  );
  const observances = almanac.listObservances(dayKeys[0], dayKeys[dayKeys.length - 1]);
  return {
    days: dayKeys.map((day) => ({
      day,
      observances: observances.filter(({ observedDate }) => observedDate === day),
    })),
    lunarMonths: [
      ...new Set(dayKeys.flatMap((day) => almanac.getDayDetails(day)?.lunarMonth ?? [])),
    ],
  };
}

/** Returns rows of seven cells, with null before the first day and after the last. */
export function groupIntoWeeks(
  days: CalendarDay[],
  firstWeekday: number,
): (CalendarDay | null)[][] {
  const leadingCount = (getWeekday(days[0].day) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((leadingCount + days.length) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => days[row * 7 + column - leadingCount] ?? null),
  );
}
