import { toDayNumber, type DayKey } from "@/services/dates";
import type { Location } from "@/services/locations";

import { FIRST_COVERED_DAY, isDayCovered, LAST_COVERED_DAY } from "./coverage";
import {
  findNakshatra,
  findTithi,
  getPurnimantaMonthName,
  TITHIS_PER_MONTH,
  type Nakshatra,
  type Tithi,
} from "./ephemeris";
import { computeObservances } from "./observances";
import { createObserver } from "./observer";
import type { Observance, Tradition } from "./types";

/** The panchanga of a day, as it stands at sunrise. */
export interface DayDetails {
  sunrise: number;
  sunset: number;
  /** True when the Sun does not rise or set on this day. */
  isApproximate: boolean;
  tithi: Tithi;
  nakshatra: Nakshatra;
  /** The purnimanta name. */
  lunarMonth: string;
  /** The phase at the end of the tithi: 0.5 is full and 1 is new. */
  moonPhase: number;
}

/** The calendar of one location and tradition. It computes only the days that it is asked for. */
export interface Almanac {
  /** Both dates are inclusive. Days outside the data have no observances. */
  listObservances(from: DayKey, to: DayKey): Observance[];
  /** Returns null outside the data. */
  getDayDetails(day: DayKey): DayDetails | null;
}

export function createAlmanac(location: Location, tradition: Tradition): Almanac {
  const observer = createObserver(location);
  return {
    listObservances(from, to) {
      const firstDay = Math.max(toDayNumber(from), toDayNumber(FIRST_COVERED_DAY));
      const lastDay = Math.min(toDayNumber(to), toDayNumber(LAST_COVERED_DAY));
      return firstDay <= lastDay ? computeObservances(observer, tradition, firstDay, lastDay) : [];
    },
    getDayDetails(day) {
      if (!isDayCovered(day)) return null;
      const { start: sunrise, end: sunset, isApproximate } = observer.getDaylight(toDayNumber(day));
      const tithi = findTithi(sunrise);
      return {
        sunrise,
        sunset,
        isApproximate,
        tithi,
        nakshatra: findNakshatra(sunrise),
        lunarMonth: getPurnimantaMonthName(tithi),
        moonPhase: ((tithi.index % TITHIS_PER_MONTH) + 1) / TITHIS_PER_MONTH,
      };
    },
  };
}
