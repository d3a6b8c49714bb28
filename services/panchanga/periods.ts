import { getPart, interpolateInstant, MINUTE_MS, type Interval } from "./intervals";
import type { Observer } from "./observer";

const ARUNODAYA_MS = 96 * MINUTE_MS;

/** Returns one of the traditional divisions of a day. */
export type PeriodGetter = (observer: Observer, dayNumber: number) => Interval;

/** Dawn: the four ghatis before the day's sunrise. */
export const getArunodaya: PeriodGetter = (observer, dayNumber) => {
  const sunrise = observer.getSunrise(dayNumber);
  return { start: sunrise - ARUNODAYA_MS, end: sunrise };
};

/** Morning. */
export const getPratahkala: PeriodGetter = (observer, dayNumber) =>
  getPart(observer.getDaylight(dayNumber), 1, 5);

/** Midday. */
export const getMadhyahna: PeriodGetter = (observer, dayNumber) =>
  getPart(observer.getDaylight(dayNumber), 3, 5);

/** Afternoon. */
export const getAparahna: PeriodGetter = (observer, dayNumber) =>
  getPart(observer.getDaylight(dayNumber), 4, 5);

/** Evening. */
export const getPradosha: PeriodGetter = (observer, dayNumber) =>
  getPart(observer.getNight(dayNumber), 1, 5);

/** The muhurta around the middle of the night. */
export const getNishita: PeriodGetter = (observer, dayNumber) =>
  getPart(observer.getNight(dayNumber), 8, 15);

export function getSolarMidnight(observer: Observer, dayNumber: number): number {
  return interpolateInstant(observer.getNight(dayNumber), 1 / 2);
}
