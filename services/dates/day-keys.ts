import { millisecondsInDay } from "date-fns/constants";

/** A calendar date as YYYY-MM-DD. Keys sort in date order. */
export type DayKey = string;
/** A calendar month as YYYY-MM. */
export type MonthKey = string;

// These run in loops over the whole history, where date-fns parsing is too slow on Hermes.

/** Returns the number of days from 1970-01-01 to `day`. */
export function toDayNumber(day: DayKey): number {
  return Date.parse(day) / millisecondsInDay;
}

function fromDayNumber(dayNumber: number): DayKey {
  return new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);
}

export function shiftDay(day: DayKey, dayCount: number): DayKey {
  return fromDayNumber(toDayNumber(day) + dayCount);
}

export function countDaysBetween(from: DayKey, to: DayKey): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: DayKey): number {
  return new Date(day).getUTCDay();
}

export function getWeekStart(day: DayKey, firstWeekday: number): DayKey {
  return shiftDay(day, -((getWeekday(day) - firstWeekday + 7) % 7));
}

export function toMonthKey(day: DayKey): MonthKey {
  return day.slice(0, 7);
}
