import {
  countDaysBetween,
  formatTime,
  getWeekday,
  toDayKey,
  WEEKDAY_NAMES,
  type DayKey,
} from "@/services/dates";

import type { Tithi } from "./ephemeris";
import { roundToMinute } from "./intervals";
import type { UtcWindow } from "./types";

const NO_BREAK_SPACE = "\u00a0";
const RELATIVE_DAY_SUFFIXES: Partial<Record<number, string>> = {
  [-1]: " yesterday",
  0: " today",
  1: " tomorrow",
};

function formatUnbrokenTime(instant: number, uses24HourClock: boolean): string {
  return formatTime(instant, uses24HourClock).replace(" ", NO_BREAK_SPACE);
}

/** "Shukla Ekadashi" or "Purnima". */
export function formatTithiName({ name, paksha }: Tithi): string {
  return name === "Purnima" || name === "Amavasya" ? name : `${paksha} ${name}`;
}

/** "7:50 am" on `day`, and "Tue 7:50 am" on any other. */
export function formatTimeOnDay(
  instant: number,
  day: DayKey | null,
  uses24HourClock: boolean,
): string {
  const instantDay = toDayKey(roundToMinute(instant));
  const time = formatUnbrokenTime(roundToMinute(instant), uses24HourClock);
  return instantDay === day ? time : `${WEEKDAY_NAMES[getWeekday(instantDay)].slice(0, 3)} ${time}`;
}

/** "5:45 pm – 8:26 pm" within `day`, and otherwise "Mon 10:27 am – Tue 7:50 am". */
export function formatWindow(window: UtcWindow, day: DayKey, uses24HourClock: boolean): string {
  const start = Date.parse(window.startUtc);
  const end = Date.parse(window.endUtc);
  const isWithinOneDay = toDayKey(start) === toDayKey(end);
  const startText = formatTimeOnDay(start, isWithinOneDay ? day : null, uses24HourClock);
  return `${startText} – ${formatTimeOnDay(end, toDayKey(start), uses24HourClock)}`;
}

/** "10:27 am today – 7:50 am tomorrow", or "until 1:54 am tomorrow" if it started earlier. */
export function formatWindowFromToday(
  window: UtcWindow,
  today: DayKey,
  uses24HourClock: boolean,
): string {
  function formatInstant(instant: number): string {
    const suffix = RELATIVE_DAY_SUFFIXES[countDaysBetween(today, toDayKey(instant))];
    if (suffix === undefined) return formatTimeOnDay(instant, today, uses24HourClock);
    return formatUnbrokenTime(instant, uses24HourClock) + suffix;
  }
  const start = Date.parse(window.startUtc);
  const end = Date.parse(window.endUtc);
  if (toDayKey(start) < today) return `until ${formatInstant(end)}`;
  const startText =
    toDayKey(start) === toDayKey(end)
      ? formatUnbrokenTime(start, uses24HourClock)
      : formatInstant(start);
  return `${startText} – ${formatInstant(end)}`;
}
