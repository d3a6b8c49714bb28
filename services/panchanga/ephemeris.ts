import ephemerisJson from "@/assets/panchanga/ephemeris.json";

import { SECOND_MS, type Interval } from "./intervals";
import {
  MONTH_NAMES,
  NAKSHATRA_NAMES,
  SIGN_NAMES,
  TITHI_NAMES,
  type MonthName,
  type NakshatraName,
  type Paksha,
  type SignName,
  type TithiName,
} from "./names";
import type { EphemerisTables } from "./types";

export const EPHEMERIS: EphemerisTables = ephemerisJson;

export const TITHIS_PER_MONTH = 30;
const TITHIS_PER_PAKSHA = 15;

export interface Tithi extends Interval {
  /** Index in the table; `getTithi(index + 1)` is the next tithi. */
  index: number;
  name: TithiName;
  paksha: Paksha;
  /** The amanta month, which runs from new moon to new moon. */
  month: MonthName;
  /** True in a leap month, which contains no Sankranti. */
  isAdhika: boolean;
}

export interface Nakshatra extends Interval {
  name: NakshatraName;
}

/** The Sun's transit of one sidereal sign. `start` is the Sankranti. */
export interface SolarMonth extends Interval {
  name: SignName;
}

function getInstant(table: number[], index: number): number {
  return table[index] * SECOND_MS;
}

/** Returns the index of the last entry of `table` at or before `instant`. */
function findIndex(table: number[], instant: number): number {
  let low = 0;
  let high = table.length - 1;
  if (instant < getInstant(table, low) || instant >= getInstant(table, high)) {
    throw new RangeError(`instant ${instant} is outside the ephemeris`);
  }
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getInstant(table, middle) <= instant) low = middle;
    else high = middle;
  }
  return low;
}

function listIndexes(table: number[], range: Interval): number[] {
  const firstIndex = findIndex(table, range.start);
  const length = findIndex(table, range.end) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => firstIndex + offset);
}

export function getTithi(index: number): Tithi {
  const { tithiStarts, newMoonSigns } = EPHEMERIS;
  const monthIndex = Math.floor(index / TITHIS_PER_MONTH);
  const isBright = index % TITHIS_PER_MONTH < TITHIS_PER_PAKSHA;
  return {
    index,
    start: getInstant(tithiStarts, index),
    end: getInstant(tithiStarts, index + 1),
    name: TITHI_NAMES[index % TITHIS_PER_PAKSHA] ?? (isBright ? "Purnima" : "Amavasya"),
    paksha: isBright ? "Shukla" : "Krishna",
    // Chaitra starts with the Sun in Meena, the last sign.
    month: MONTH_NAMES[(newMoonSigns[monthIndex] + 1) % MONTH_NAMES.length],
    isAdhika: newMoonSigns[monthIndex] === newMoonSigns[monthIndex + 1],
  };
}

function getNakshatra(index: number): Nakshatra {
  return {
    start: getInstant(EPHEMERIS.nakshatraStarts, index),
    end: getInstant(EPHEMERIS.nakshatraStarts, index + 1),
    name: NAKSHATRA_NAMES[index % NAKSHATRA_NAMES.length],
  };
}

export function findTithi(instant: number): Tithi {
  return getTithi(findIndex(EPHEMERIS.tithiStarts, instant));
}

export function findNakshatra(instant: number): Nakshatra {
  return getNakshatra(findIndex(EPHEMERIS.nakshatraStarts, instant));
}

export function listTithis(range: Interval): Tithi[] {
  return listIndexes(EPHEMERIS.tithiStarts, range).map(getTithi);
}

export function listNakshatras(range: Interval): Nakshatra[] {
  return listIndexes(EPHEMERIS.nakshatraStarts, range).map(getNakshatra);
}

export function listSolarMonths(range: Interval): SolarMonth[] {
  return listIndexes(EPHEMERIS.signStarts, range).map((index) => ({
    start: getInstant(EPHEMERIS.signStarts, index),
    end: getInstant(EPHEMERIS.signStarts, index + 1),
    name: SIGN_NAMES[index % SIGN_NAMES.length],
  }));
}

/** Returns the northern name of the month, in which a dark half belongs to the next month. */
export function getPurnimantaMonthName({ month, paksha, isAdhika }: Tithi): string {
  if (isAdhika) return `Adhika ${month}`;
  if (paksha === "Shukla") return month;
  return MONTH_NAMES[(MONTH_NAMES.indexOf(month) + 1) % MONTH_NAMES.length];
}
