import type { DayKey } from "@/services/dates";

/** The years of the bundled data. docs/panchanga.md says how to extend them. */
export const COVERED_YEARS = { first: 2024, last: 2027 } as const;

export const FIRST_COVERED_DAY: DayKey = `${COVERED_YEARS.first}-01-01`;
export const LAST_COVERED_DAY: DayKey = `${COVERED_YEARS.last}-12-31`;

export const NO_DATA_MESSAGE = "Calendar data not available for this date";

export function isDayCovered(day: DayKey): boolean {
  return day >= FIRST_COVERED_DAY && day <= LAST_COVERED_DAY;
}
