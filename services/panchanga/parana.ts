import type { RuleInput } from "./day-rules";
import type { Fast } from "./ekadashi-rules";
import { getTithi, type Nakshatra } from "./ephemeris";
import {
  getDuration,
  getPart,
  interpolateInstant,
  intersectIntervals,
  type Interval,
} from "./intervals";
import { getAparahna, getPratahkala } from "./periods";

/** Returns the part of `period` after `start`, or null when there is none. */
function clipStart(period: Interval, start: number): Interval | null {
  return intersectIntervals(period, { start, end: period.end });
}

/** Returns the part of `period` before `end`, or all of it when `end` has already passed. */
function clipEnd(period: Interval, end: number): Interval {
  return intersectIntervals(period, { start: period.start, end }) ?? period;
}

/** Returns the part of `period` after `start`, or a period of equal length that begins there. */
function delayPeriod(period: Interval, start: number): Interval {
  return clipStart(period, start) ?? { start, end: start + getDuration(period) };
}

function getNakshatraParana(morning: Interval, dwadashi: Interval, nakshatra: Nakshatra): Interval {
  if (dwadashi.end > morning.start) {
    return nakshatra.end < dwadashi.end ? delayPeriod(morning, nakshatra.end) : morning;
  }
  const endsWithNakshatra = nakshatra.name === "Rohini" || nakshatra.name === "Shravana";
  return endsWithNakshatra ? clipEnd(morning, nakshatra.end) : delayPeriod(morning, nakshatra.end);
}

function getPreferredPeriod(
  { observer, tradition }: RuleInput,
  fast: Fast,
  dwadashi: Interval,
): Interval {
  const dayNumber = fast.dayNumber + 1;
  // The fast continues through Hari Vasara, the first quarter of Dwadashi.
  const hariVasaraEnd = interpolateInstant(dwadashi, 1 / 4);
  if (tradition !== "iskcon") {
    return (
      clipStart(getPratahkala(observer, dayNumber), hariVasaraEnd) ??
      delayPeriod(getAparahna(observer, dayNumber), hariVasaraEnd)
    );
  }
  const morning = getPart(observer.getDaylight(dayNumber), 1, 3);
  const nakshatra = fast.mahadvadashi?.nakshatra;
  return nakshatra
    ? getNakshatraParana(morning, dwadashi, nakshatra)
    : delayPeriod(morning, hariVasaraEnd);
}

/** Returns the time to break `fast`, on the day after it. */
export function getParana(input: RuleInput, fast: Fast): Interval {
  const dwadashi = getTithi(input.tithi.index + 1);
  return clipEnd(getPreferredPeriod(input, fast, dwadashi), dwadashi.end);
}
