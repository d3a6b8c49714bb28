import { getMoonPosition, getPosition, getTimes } from "suncalc";

import { getOffsetSchedule, getUtcOffsetMinutes, type Location } from "@/services/locations";

import { DAY_MS, findTransition, HOUR_MS, MINUTE_MS, type Interval } from "./intervals";

/**
 * Almanacs take moonrise as the disc's centre on the unrefracted horizon. suncalc reports
 * refracted altitudes, in which that horizon is at 29 arcminutes.
 */
const MOONRISE_ALTITUDE_DEGREES = 29 / 60;
/** The Sun rises with its centre 50 arcminutes below the unrefracted horizon. */
const SUNRISE_ALTITUDE_DEGREES = MOONRISE_ALTITUDE_DEGREES - 50 / 60;
/** Consecutive moonrises are closer than this outside the polar regions. */
const MOONRISE_SEARCH_MS = 28 * HOUR_MS;

interface Daylight extends Interval {
  /** True when the Sun does not rise or set, and 06:00 to 18:00 solar time is used. */
  isApproximate: boolean;
}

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

  function computeDaylight(dayNumber: number): Daylight {
    const utcNoon = (dayNumber + 0.5) * DAY_MS;
    const { sunrise, sunset, solarNoon } = getTimes(
      new Date(utcNoon - getOffsetMs(utcNoon)),
      lat,
      lon,
    );
    if (sunrise && sunset) {
      return { start: sunrise.getTime(), end: sunset.getTime(), isApproximate: false };
    }
    const noon = solarNoon.getTime();
    return { start: noon - 6 * HOUR_MS, end: noon + 6 * HOUR_MS, isApproximate: true };
  }

  function getDaylight(dayNumber: number): Daylight {
    let daylight = daylightCache.get(dayNumber);
    if (!daylight) {
      daylight = computeDaylight(dayNumber);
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
    getMoonPosition(new Date(instant), lat, lon).altitude >= MOONRISE_ALTITUDE_DEGREES;

  return {
    location,
    getDaylight,
    getSunrise,
    findDay,
    findCivilDay,
    isMoonUp,
    isSunUp: (instant) =>
      getPosition(new Date(instant), lat, lon).altitude >= SUNRISE_ALTITUDE_DEGREES,
    getNight: (dayNumber) => ({
      start: getDaylight(dayNumber).end,
      end: getSunrise(dayNumber + 1),
    }),
    findNextMoonrise: (start) =>
      findTransition({ start, end: start + MOONRISE_SEARCH_MS }, HOUR_MS, isMoonUp),
  };
}
