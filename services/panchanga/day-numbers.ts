import { shiftDay, type DayKey } from "@/services/dates";

const EPOCH_DAY: DayKey = "1970-01-01";
const EPOCH_WEEKDAY = 4;

export function formatDayNumber(dayNumber: number): DayKey {
  return shiftDay(EPOCH_DAY, dayNumber);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(dayNumber: number): number {
  return (dayNumber + EPOCH_WEEKDAY) % 7;
}
