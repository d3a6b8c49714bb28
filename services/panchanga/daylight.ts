import type { Location } from "@/services/locations";

import { EPHEMERIS } from "./ephemeris";
import { DAY_MS, HOUR_MS, SECOND_MS, type Interval } from "./intervals";

// suncalc's getTimes is not used, because it also solves five kinds of twilight for each day.

/** At sunrise the upper limb, refracted, is on the sea-level horizon, and the centre is here. */
export const SUNRISE_ALTITUDE_DEGREES = -50 / 60;

const RADIANS_PER_DEGREE = Math.PI / 180;
const ITERATION_COUNT = 3;

export interface Daylight extends Interval {
  /** True when the Sun does not rise or set, and 06:00 to 18:00 solar time is used. */
  isApproximate: boolean;
}

function interpolateDailyValue(values: number[], instant: number): number {
  const position = (instant - EPHEMERIS.sun.start * SECOND_MS) / DAY_MS;
  const index = Math.floor(position);
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}

/** Returns the sunrise (`direction` -1) or sunset (1) around `meanNoon`, or null without one. */
function findHorizonCrossing(lat: number, meanNoon: number, direction: -1 | 1): number | null {
  const { declinationDegrees, transitDelaySeconds } = EPHEMERIS.sun;
  const latitude = lat * RADIANS_PER_DEGREE;
  const altitude = SUNRISE_ALTITUDE_DEGREES * RADIANS_PER_DEGREE;
  let instant = meanNoon;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const declination = interpolateDailyValue(declinationDegrees, instant) * RADIANS_PER_DEGREE;
    const hourAngleCosine =
      (Math.sin(altitude) - Math.sin(latitude) * Math.sin(declination)) /
      (Math.cos(latitude) * Math.cos(declination));
    if (Math.abs(hourAngleCosine) >= 1) return null;
    const transit = meanNoon + interpolateDailyValue(transitDelaySeconds, instant) * SECOND_MS;
    instant = transit + (direction * Math.acos(hourAngleCosine) * DAY_MS) / (2 * Math.PI);
  }
  return Math.round(instant);
}

/** Returns the daylight of the solar day that is nearest to `civilNoon`. */
export function computeDaylight({ lat, lon }: Location, civilNoon: number): Daylight {
  const noonTimeOfDay = (1 / 2 - lon / 360) * DAY_MS;
  const meanNoon = noonTimeOfDay + Math.round((civilNoon - noonTimeOfDay) / DAY_MS) * DAY_MS;
  const start = findHorizonCrossing(lat, meanNoon, -1);
  const end = findHorizonCrossing(lat, meanNoon, 1);
  if (start !== null && end !== null) return { start, end, isApproximate: false };
  return { start: meanNoon - 6 * HOUR_MS, end: meanNoon + 6 * HOUR_MS, isApproximate: true };
}
