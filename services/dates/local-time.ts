import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { DayKey } from "./day-keys";

// Every conversion between an instant and the device's clock is here, so all follow one zone.

/** Returns the minutes by which the device's clock is ahead of UTC at `instant`. */
type UtcOffsetGetter = (instant: number) => number;

const getDateUtcOffset: UtcOffsetGetter = (instant) => -new Date(instant).getTimezoneOffset();
let getUtcOffset = getDateUtcOffset;

/** Replaces the offsets of `Date` while its time zone is out of date; null returns to them. */
export function overrideUtcOffsets(getter: UtcOffsetGetter | null): void {
  getUtcOffset = getter ?? getDateUtcOffset;
}

/** Returns a date whose UTC fields are what the device's clock shows at `instant`. */
function toWallClock(instant: Date | number | string): Date {
  const time = new Date(instant).getTime();
  return new Date(time + getUtcOffset(time) * millisecondsInMinute);
}

/** Returns the device-local date of `instant`. */
export function toDayKey(instant: Date | number): DayKey {
  return toWallClock(instant).toISOString().slice(0, 10);
}

/** Returns the device-local time of `instant` as HH:mm. */
export function toTimeOfDay(instant: Date | number | string): string {
  return toWallClock(instant).toISOString().slice(11, 16);
}

/** Returns the instant at which the device's clock shows `timeOfDay` on `day`. */
export function toInstant(day: DayKey, timeOfDay = "12:00"): number {
  const wallTime = Date.parse(`${day}T${timeOfDay}:00Z`);
  // The second lookup corrects for a clock change between `wallTime` and the estimate.
  const estimate = wallTime - getUtcOffset(wallTime) * millisecondsInMinute;
  return wallTime - getUtcOffset(estimate) * millisecondsInMinute;
}

export function getMsUntilMidnight(instant: number): number {
  return millisecondsInDay - (toWallClock(instant).getTime() % millisecondsInDay);
}
