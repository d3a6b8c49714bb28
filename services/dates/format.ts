import { format } from "date-fns/format";

import { countDaysBetween, type DayKey } from "./day-keys";
import { toTimeOfDay } from "./local-time";

export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;

/** Formats `day` with a date-fns `pattern`. */
export function formatDay(day: DayKey, pattern: string): string {
  const [year, month, date] = day.split("-").map(Number);
  // Midnight does not exist on some clock-change days.
  return format(new Date(year, month - 1, date, 12), pattern);
}

/** "3 Jul 2028" */
export function formatShortDate(day: DayKey): string {
  return formatDay(day, "d MMM yyyy");
}

/** "Thursday, 7 January", with the year when it is not the year of `today`. */
export function formatLongDate(day: DayKey, today: DayKey): string {
  const isSameYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, isSameYear ? "EEEE, d MMMM" : "EEEE, d MMMM yyyy");
}

/** "Today", "Yesterday" or the long date. */
export function formatRelativeDate(day: DayKey, today: DayKey): string {
  if (day === today) return "Today";
  if (countDaysBetween(day, today) === 1) return "Yesterday";
  return formatLongDate(day, today);
}

/** "1:54 pm" or "13:54", in the device's time zone. */
export function formatTime(instant: Date | number | string, uses24HourClock: boolean): string {
  const timeOfDay = toTimeOfDay(instant);
  if (uses24HourClock) return timeOfDay;
  const [hours, minutes] = timeOfDay.split(":");
  return `${Number(hours) % 12 || 12}:${minutes} ${timeOfDay < "12:00" ? "am" : "pm"}`;
}

/** "11:28" or "1:05:09". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`;
}

export function getGreeting(instant: number): string {
  const timeOfDay = toTimeOfDay(instant);
  if (timeOfDay < "05:00" || timeOfDay >= "22:00") return "Good night";
  if (timeOfDay < "12:00") return "Good morning";
  return timeOfDay < "17:00" ? "Good afternoon" : "Good evening";
}
