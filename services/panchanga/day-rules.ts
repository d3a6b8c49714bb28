import type { Tithi } from "./ephemeris";
import { getDuration, intersectIntervals, type Interval } from "./intervals";
import type { Observer } from "./observer";
import { getNishita, getPradosha, type PeriodGetter } from "./periods";
import type { Occurrence, Tradition } from "./types";

export interface RuleInput {
  tithi: Tithi;
  observer: Observer;
  tradition: Tradition;
}

/** The day on which a tithi is observed, and the window to show. */
export type Timing = Pick<Occurrence, "dayNumber" | "window" | "windowLabel" | "isApproximate">;
export type TimingRule = (input: RuleInput) => Timing;

/** Returns the day of the first sunrise at or after the start of `tithi`. */
export function findNextSunriseDay(observer: Observer, tithi: Interval): number {
  return observer.findDay(tithi.start - 1) + 1;
}

/** Returns 0 for a kshaya (skipped) tithi, 2 for a vriddhi (doubled) one and otherwise 1. */
export function countSunrises(observer: Observer, tithi: Interval): number {
  return observer.findDay(tithi.end - 1) - observer.findDay(tithi.start - 1);
}

/** Returns the day of the first sunrise in `tithi`, or the day it starts when it is kshaya. */
function selectSunriseDay(observer: Observer, tithi: Interval): number {
  const dayNumber = findNextSunriseDay(observer, tithi);
  return observer.getSunrise(dayNumber) < tithi.end ? dayNumber : dayNumber - 1;
}

interface PeriodCoverage {
  dayNumber: number;
  /** The part of the day's period that the tithi covers, above 0 and at most 1. */
  fraction: number;
}

function listCoverage({ observer, tithi }: RuleInput, getPeriod: PeriodGetter): PeriodCoverage[] {
  const coverage: PeriodCoverage[] = [];
  // Arunodaya precedes its day's sunrise, so the day after the tithi's last is a candidate too.
  const lastDay = observer.findDay(tithi.end) + 1;
  for (let dayNumber = observer.findDay(tithi.start); dayNumber <= lastDay; dayNumber++) {
    const period = getPeriod(observer, dayNumber);
    const overlap = intersectIntervals(period, tithi);
    if (overlap) coverage.push({ dayNumber, fraction: getDuration(overlap) / getDuration(period) });
  }
  return coverage;
}

/** How to choose when a tithi touches a period on two days. */
type DayPreference = "mostCovered" | "mostCoveredOrLater" | "firstTouched";

/** Selects a day by the tithi's overlap with a period, or by sunrise when there is none. */
export function selectPeriodDay(
  input: RuleInput,
  getPeriod: PeriodGetter,
  preference: DayPreference = "mostCovered",
): number {
  const [first, second] = listCoverage(input, getPeriod);
  if (!first) return selectSunriseDay(input.observer, input.tithi);
  if (!second || preference === "firstTouched") return first.dayNumber;
  if (first.fraction === second.fraction) {
    return preference === "mostCoveredOrLater" ? second.dayNumber : first.dayNumber;
  }
  return first.fraction > second.fraction ? first.dayNumber : second.dayNumber;
}

export function createTithiTiming(tithi: Tithi, dayNumber: number): Timing {
  return { dayNumber, window: tithi, windowLabel: tithi.name };
}

export const applySunriseRule: TimingRule = ({ observer, tithi }) =>
  createTithiTiming(tithi, selectSunriseDay(observer, tithi));

/** The window is the part of the period within the tithi, or all of it when they do not meet. */
export function createPeriodRule(
  getPeriod: PeriodGetter,
  windowLabel: string,
  preference?: DayPreference,
): TimingRule {
  return (input) => {
    const dayNumber = selectPeriodDay(input, getPeriod, preference);
    const period = getPeriod(input.observer, dayNumber);
    return { dayNumber, windowLabel, window: intersectIntervals(period, input.tithi) ?? period };
  };
}

/** Selects the sunrise day if the tithi outlasts that day's period, and otherwise the day before. */
export function createOutlastRule(getPeriod: PeriodGetter): TimingRule {
  return ({ observer, tithi }) => {
    const dayNumber = findNextSunriseDay(observer, tithi);
    const outlastsPeriod = tithi.end >= getPeriod(observer, dayNumber).end;
    return createTithiTiming(tithi, outlastsPeriod ? dayNumber : dayNumber - 1);
  };
}

export function createNishitaTiming(observer: Observer, dayNumber: number): Timing {
  return { dayNumber, window: getNishita(observer, dayNumber), windowLabel: "Midnight worship" };
}

export const applyNishitaRule: TimingRule = (input) =>
  createNishitaTiming(input.observer, selectPeriodDay(input, getNishita));

/** Selects the first moonrise after the tithi starts, or its evening where the Moon does not rise. */
export const applyMoonriseRule: TimingRule = (input) => {
  const { observer, tithi } = input;
  const moonrise = observer.findNextMoonrise(tithi.start);
  if (moonrise === null) {
    return { ...createPeriodRule(getPradosha, "Evening worship")(input), isApproximate: true };
  }
  const dayNumber = observer.findDay(moonrise);
  const untilSunrise = { start: moonrise, end: observer.getSunrise(dayNumber + 1) };
  const window = intersectIntervals(untilSunrise, tithi) ?? untilSunrise;
  return { dayNumber, window, windowLabel: "From moonrise" };
};
