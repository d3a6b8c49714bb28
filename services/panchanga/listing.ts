import { shiftDay, toDayKey, type DayKey } from "@/services/dates";

import type { Almanac } from "./almanac";
import type { Observance, UtcWindow } from "./types";

/** A window, seen from the most distant time zone, stays within this many days of its date. */
const WINDOW_MARGIN_DAYS = 3;

interface DayListing {
  /** What is observed on the day, in order of precedence. */
  observed: Observance[];
  /** The Ekadashi of an earlier day whose fast is broken on this one. */
  endingFast: Observance | undefined;
  /** What else is observed on another day, but has part of its window on this one. */
  overlapping: Observance[];
}

/** Returns true when part of `window` is on the device-local date `day`. */
function touchesDay(window: UtcWindow | undefined, day: DayKey): boolean {
  if (!window) return false;
  return (
    toDayKey(Date.parse(window.startUtc)) <= day && day <= toDayKey(Date.parse(window.endUtc) - 1)
  );
}

export function getDayListing(almanac: Almanac, day: DayKey): DayListing {
  const nearby = almanac.listObservances(
    shiftDay(day, -WINDOW_MARGIN_DAYS),
    shiftDay(day, WINDOW_MARGIN_DAYS),
  );
  const others = nearby.filter(
    ({ observedDate, type }) => observedDate !== day && type !== "Festival",
  );
  const endingFast = others.find(({ parana }) => touchesDay(parana, day));
  return {
    observed: nearby.filter(({ observedDate }) => observedDate === day),
    endingFast,
    overlapping: others.filter((other) => other !== endingFast && touchesDay(other, day)),
  };
}
