export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** Epoch milliseconds from `start`, inclusive, to `end`, exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export function getDuration({ start, end }: Interval): number {
  return end - start;
}

export function containsInstant({ start, end }: Interval, instant: number): boolean {
  return start <= instant && instant < end;
}

/** Returns the instant at `fraction` of `interval`, where 0 is its start and 1 its end. */
export function interpolateInstant(interval: Interval, fraction: number): number {
  return interval.start + getDuration(interval) * fraction;
}

/** Returns part `ordinal`, counted from 1, of `interval` divided into `partCount` equal parts. */
export function getPart(interval: Interval, ordinal: number, partCount: number): Interval {
  return {
    start: interpolateInstant(interval, (ordinal - 1) / partCount),
    end: interpolateInstant(interval, ordinal / partCount),
  };
}

/** Returns null when the overlap is empty in whole minutes, which is how windows are shown. */
export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const start = Math.max(first.start, second.start);
  const end = Math.min(first.end, second.end);
  return roundToMinute(start) < roundToMinute(end) ? { start, end } : null;
}

export function roundToMinute(instant: number): number {
  return Math.round(instant / MINUTE_MS) * MINUTE_MS;
}

/**
 * Returns the first instant in `range`, to the second, at which `predicate` changes from false to
 * true. A change that is undone within `stepMs` can be missed.
 */
export function findTransition(
  range: Interval,
  stepMs: number,
  predicate: (instant: number) => boolean,
): number | null {
  let previousValue = predicate(range.start);
  for (let start = range.start; start < range.end; start += stepMs) {
    const end = Math.min(start + stepMs, range.end);
    const value = predicate(end);
    if (value && !previousValue) return bisectTransition({ start, end }, predicate);
    previousValue = value;
  }
  return null;
}

function bisectTransition(
  { start, end }: Interval,
  predicate: (instant: number) => boolean,
): number {
  while (end - start > SECOND_MS) {
    const middle = (start + end) / 2;
    if (predicate(middle)) end = middle;
    else start = middle;
  }
  return end;
}
