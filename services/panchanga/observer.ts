import { getMoonPosition, getPosition } from "suncalc";

import { getOffsetSchedule, getUtcOffsetMinutes, type Location } from "@/services/locations";

import { computeDaylight, SUNRISE_ALTITUDE_DEGREES, type Daylight } from "./daylight";
import { DAY_MS, findTransition, HOUR_MS, MINUTE_MS, type Interval } from "./intervals";

/** suncalc adds this much refraction to altitudes at and below the geometric horizon. */
const HORIZON_REFRACTION_DEGREES = 29 / 60;
/** Consecutive moonrises are closer than this outside the polar regions. */
const MOONRISE_SEARCH_MS = 28 * HOUR_MS;

/** The sky at one location. A `dayNumber` counts the location's dates from 1970-01-01. */
export interface Observer {
  location: Location;
  getDaylight(dayNumber: number): Daylight;
  getSunrise(dayNumber: number): number;
  /** From the day's sunset to the next sunrise. */
  getNight(dayNumber: number): Interval;
  /** Returns the sunrise-to-sunrise day that contains `instant`. */
  findDay(instant: number): number;
  /** Returns the midnight-to-midnight day that contains `instant`. */
  findCivilDay(instant: number): number;
  isSunUp(instant: number): boolean;
  /** As in almanacs, the Moon is up when its centre is above the unrefracted horizon. */
  isMoonUp(instant: number): boolean;
  /** Returns null when the Moon stays up or down for the day after `instant`. */
  findNextMoonrise(instant: number): number | null;
}

export function createObserver(location: Location): Observer {
  const { lat, lon } = location;
  const offsetSchedule = getOffsetSchedule(location);
  const daylightCache = new Map<number, Daylight>();

  const getOffsetMs = (instant: number): number =>
    getUtcOffsetMinutes(offsetSchedule, instant) * MINUTE_MS;

  function getDaylight(dayNumber: number): Daylight {
    let daylight = daylightCache.get(dayNumber);
    if (!daylight) {
      const utcNoon = (dayNumber + 1 / 2) * DAY_MS;
      daylight = computeDaylight(location, utcNoon - getOffsetMs(utcNoon));
      daylightCache.set(dayNumber, daylight);
    }
    return daylight;
  }

  const getSunrise = (dayNumber: number): number => getDaylight(dayNumber).start;

  const findCivilDay = (instant: number): number =>
    Math.floor((instant + getOffsetMs(instant)) / DAY_MS);

  function findDay(instant: number): number {
    const civilDay = findCivilDay(instant);
    if (instant < getSunrise(civilDay)) return civilDay - 1;
    // Near the midnight sun, a sunrise can precede the clock's midnight.
    return instant < getSunrise(civilDay + 1) ? civilDay : civilDay + 1;
  }

  const isMoonUp = (instant: number): boolean =>
    getMoonPosition(new Date(instant), lat, lon).altitude >= HORIZON_REFRACTION_DEGREES;

  return {
    location,
    getDaylight,
    getSunrise,
    findDay,
    findCivilDay,
    isMoonUp,
    isSunUp: (instant) =>
      getPosition(new Date(instant), lat, lon).altitude >=
      SUNRISE_ALTITUDE_DEGREES + HORIZON_REFRACTION_DEGREES,
    getNight: (dayNumber) => ({
      start: getDaylight(dayNumber).end,
      end: getSunrise(dayNumber + 1),
    }),
    findNextMoonrise: (start) =>
      findTransition({ start, end: start + MOONRISE_SEARCH_MS }, HOUR_MS, isMoonUp),
  };
}
