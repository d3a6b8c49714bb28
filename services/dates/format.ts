import { format } from "date-fns/format";

import { countDaysBetween, toLocalDate, type DayKey } from "./day-keys";

export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;

/** "3 Jul 2028" */
export function formatShortDate(day: DayKey): string {
  return format(toLocalDate(day), "d MMM yyyy");
}

/** "Thursday, 7 January", with the year when it is not the year of `today`. */
export function formatLongDate(day: DayKey, today: DayKey): string {
  const isSameYear = day.slice(0, 4) === today.slice(0, 4);
  return format(toLocalDate(day), isSameYear ? "EEEE, d MMMM" : "EEEE, d MMMM yyyy");
}

/** "Today", "Yesterday" or the long date. */
export function formatRelativeDate(day: DayKey, today: DayKey): string {
  if (day === today) return "Today";
  if (countDaysBetween(day, today) === 1) return "Yesterday";
  return formatLongDate(day, today);
}

/** "1:54 pm" or "13:54", in the device's time zone. */
export function formatTime(instant: Date | number | string, uses24HourClock: boolean): string {
  return format(instant, uses24HourClock ? "HH:mm" : "h:mm aaa");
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
  const hour = new Date(instant).getHours();
  if (hour < 5 || hour >= 22) return "Good night";
  if (hour < 12) return "Good morning";
  return hour < 17 ? "Good afternoon" : "Good evening";
}
