import { EPHEMERIS } from "./ephemeris";
import {
  containsInstant,
  findTransition,
  HOUR_MS,
  intersectIntervals,
  MINUTE_MS,
  SECOND_MS,
  type Interval,
} from "./intervals";
import type { Observer } from "./observer";
import { getDiscs, type Discs, type SolarEclipse } from "./solar-eclipse-geometry";
import type { EphemerisTables, Occurrence } from "./types";

const SEARCH_STEP_MS = 20 * MINUTE_MS;

const SUGGESTIONS = {
  Lunar: "Chant without a break while the shadow lasts, then bathe and give.",
  Solar: "Chant from first contact to last, then bathe. Never look straight at the Sun.",
};

interface VisibleEclipse {
  kind: "Partial" | "Annular" | "Total";
  body: keyof typeof SUGGESTIONS;
  window: Interval;
}

/** Returns the first part of `range` in which `predicate` is true. */
function findInterval(range: Interval, predicate: (instant: number) => boolean): Interval | null {
  const start = predicate(range.start)
    ? range.start
    : findTransition(range, SEARCH_STEP_MS, predicate);
  if (start === null) return null;
  const end = findTransition(
    { start, end: range.end },
    SEARCH_STEP_MS,
    (instant) => !predicate(instant),
  );
  return intersectIntervals(range, { start, end: end ?? range.end });
}

function findVisibleLunarEclipse(
  observer: Observer,
  { partial, total }: EphemerisTables["lunarEclipses"][number],
): VisibleEclipse | null {
  const findVisiblePart = ({ start, end }: Interval): Interval | null =>
    findInterval({ start: start * SECOND_MS, end: end * SECOND_MS }, observer.isMoonUp);
  const window = findVisiblePart(partial);
  if (!window) return null;
  return { kind: total && findVisiblePart(total) ? "Total" : "Partial", body: "Lunar", window };
}

function classifyDiscs({
  sunRadius,
  moonRadius,
  separation,
}: Discs): VisibleEclipse["kind"] | null {
  if (separation >= sunRadius + moonRadius) return null;
  if (separation > Math.abs(sunRadius - moonRadius)) return "Partial";
  return moonRadius > sunRadius ? "Total" : "Annular";
}

function findVisibleSolarEclipse(observer: Observer, eclipse: SolarEclipse): VisibleEclipse | null {
  const start = eclipse.start * SECOND_MS;
  const end = start + (eclipse.samples.length - 1) * HOUR_MS;
  const getLocalDiscs = (instant: number): Discs => getDiscs(eclipse, observer.location, instant);
  const isEclipsed = (instant: number): boolean => classifyDiscs(getLocalDiscs(instant)) !== null;
  const isReceding = (instant: number): boolean =>
    getLocalDiscs(instant + SECOND_MS).separation > getLocalDiscs(instant).separation;

  // Searching outwards from the peak finds a grazing eclipse that is shorter than one step.
  const peak = findTransition({ start, end }, HOUR_MS, isReceding);
  if (peak === null) return null;
  const peakKind = classifyDiscs(getLocalDiscs(peak));
  if (peakKind === null) return null;

  const contacts = {
    start: findTransition({ start, end: peak }, HOUR_MS, isEclipsed) ?? start,
    end: findTransition({ start: peak, end }, HOUR_MS, (instant) => !isEclipsed(instant)) ?? end,
  };
  const window = findInterval(contacts, observer.isSunUp);
  return (
    window && { kind: containsInstant(window, peak) ? peakKind : "Partial", body: "Solar", window }
  );
}

/** Returns the eclipses that start in `range`, limited to the time they are above the horizon. */
export function listEclipses(observer: Observer, range: Interval): Occurrence[] {
  const lunarEclipses = EPHEMERIS.lunarEclipses
    .filter(({ partial }) => containsInstant(range, partial.start * SECOND_MS))
    .map((eclipse) => findVisibleLunarEclipse(observer, eclipse));
  const solarEclipses = EPHEMERIS.solarEclipses
    .filter(({ start }) => containsInstant(range, start * SECOND_MS))
    .map((eclipse) => findVisibleSolarEclipse(observer, eclipse));

  return [...lunarEclipses, ...solarEclipses]
    .filter((eclipse) => eclipse !== null)
    .map(({ kind, body, window }) => ({
      type: "Eclipse",
      name: `${kind} ${body} Eclipse`,
      suggestion: SUGGESTIONS[body],
      dayNumber: observer.findCivilDay(window.start),
      window,
      windowLabel: "Visible",
    }));
}
