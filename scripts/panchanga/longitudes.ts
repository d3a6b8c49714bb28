import { EclipticGeoMoon, MakeTime, Search, SunPosition, type AstroTime } from "astronomy-engine";

/** Mean Lahiri plus 21″, the value that reproduces published Sankranti times. */
const AYANAMSA_AT_EPOCH_DEGREES = 24 + 13 / 60 + 34 / 3600;
const AYANAMSA_EPOCH = MakeTime(new Date("2026-01-01T00:00:00Z"));
const PRECESSION_DEGREES_PER_DAY = 50.29 / 3600 / 365.25;

/** An angle that grows through 360° in about `periodDays`, divided into equal segments. */
interface Cycle {
  getDegrees(time: AstroTime): number;
  periodDays: number;
  segmentCount: number;
}

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

function toSidereal(tropicalDegrees: number, time: AstroTime): number {
  const precession = (time.tt - AYANAMSA_EPOCH.tt) * PRECESSION_DEGREES_PER_DAY;
  return normalizeDegrees(tropicalDegrees - AYANAMSA_AT_EPOCH_DEGREES - precession);
}

export const TITHI_CYCLE: Cycle = {
  getDegrees: (time) => normalizeDegrees(EclipticGeoMoon(time).lon - SunPosition(time).elon),
  periodDays: 29.53,
  segmentCount: 30,
};

export const NAKSHATRA_CYCLE: Cycle = {
  getDegrees: (time) => toSidereal(EclipticGeoMoon(time).lon, time),
  periodDays: 27.32,
  segmentCount: 27,
};

export const SIGN_CYCLE: Cycle = {
  getDegrees: (time) => toSidereal(SunPosition(time).elon, time),
  periodDays: 365.26,
  segmentCount: 12,
};

export function getSegmentIndex(cycle: Cycle, time: AstroTime): number {
  return Math.floor((cycle.getDegrees(time) / 360) * cycle.segmentCount);
}

function findNextCrossing(cycle: Cycle, degrees: number, after: AstroTime): AstroTime {
  const meanDays = (normalizeDegrees(degrees - cycle.getDegrees(after)) / 360) * cycle.periodDays;
  const getError = (time: AstroTime): number =>
    normalizeDegrees(cycle.getDegrees(time) - degrees + 180) - 180;
  // True motion stays within 30% of mean motion.
  const crossing = Search(getError, after.AddDays(meanDays * 0.7), after.AddDays(meanDays * 1.3), {
    dt_tolerance_seconds: 0.01,
  });
  if (!crossing) throw new Error(`No crossing of ${degrees}° after ${after.toString()}`);
  return crossing;
}

/** Returns the segment starts of the whole cycles that cover `start` to `end`. */
export function listSegmentStarts(cycle: Cycle, start: AstroTime, end: AstroTime): AstroTime[] {
  let time = findNextCrossing(cycle, 0, start.AddDays(-1.1 * cycle.periodDays));
  const starts = [time];
  while (time.ut < end.ut) {
    for (let segment = 1; segment <= cycle.segmentCount; segment++) {
      time = findNextCrossing(cycle, (segment * 360) / cycle.segmentCount, time);
      starts.push(time);
    }
  }
  return starts;
}

export function toEpochSeconds(time: AstroTime): number {
  return Math.round(time.date.getTime() / 1000);
}
