import { formatDayNumber } from "./day-numbers";
import { listEclipses } from "./eclipses";
import { listTithis } from "./ephemeris";
import { listFestivals } from "./festivals";
import { DAY_MS, MINUTE_MS, roundToMinute, type Interval } from "./intervals";
import { listMonthlyOccurrences } from "./monthly";
import type { Observer } from "./observer";
import { listSankrantis } from "./sankranti";
import {
  OBSERVANCE_TYPES,
  type Observance,
  type Occurrence,
  type Tradition,
  type UtcWindow,
} from "./types";
import { listYogas } from "./yogas";

/** No rule selects a day whose sunrise is further than this from its tithi or instant. */
const SEARCH_MARGIN_MS = 2 * DAY_MS;

function formatInstant(instant: number): string {
  return new Date(instant).toISOString().replace(".000", "");
}

function serializeWindow(window: Interval): UtcWindow {
  const start = roundToMinute(window.start);
  // A division of a night that lasts only minutes would round to nothing.
  const end = Math.max(roundToMinute(window.end), start + MINUTE_MS);
  return { startUtc: formatInstant(start), endUtc: formatInstant(end) };
}

function serializeOccurrence(observer: Observer, occurrence: Occurrence): Observance {
  const { type, name, dayNumber, window, windowLabel, suggestion, parana } = occurrence;
  const observedDate = formatDayNumber(dayNumber);
  const slug = (type === "Festival" ? name : type).toLowerCase().replace(/\W+/g, "-");
  const { startUtc, endUtc } = serializeWindow(window);
  const observance: Observance = {
    id: `${slug}-${observedDate}`,
    type,
    name,
    startUtc,
    endUtc,
    observedDate,
    suggestion,
    windowLabel,
  };
  if (parana) observance.parana = serializeWindow(parana);
  // Rules also read the sunrises of the adjacent days. Eclipses read none.
  const usesApproximateDaylight =
    type !== "Eclipse" &&
    [-1, 0, 1].some((offset) => observer.getDaylight(dayNumber + offset).isApproximate);
  if (occurrence.isApproximate || usesApproximateDaylight) observance.approximate = true;
  return observance;
}

function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    first.dayNumber - second.dayNumber ||
    OBSERVANCE_TYPES.indexOf(first.type) - OBSERVANCE_TYPES.indexOf(second.type)
  );
}

/** Returns what is observed from `firstDay` to `lastDay`, inclusive, by date and then precedence. */
export function computeObservances(
  observer: Observer,
  tradition: Tradition,
  firstDay: number,
  lastDay: number,
): Observance[] {
  const range = {
    start: observer.getSunrise(firstDay) - SEARCH_MARGIN_MS,
    end: observer.getSunrise(lastDay) + SEARCH_MARGIN_MS,
  };
  const occurrences = [...listEclipses(observer, range), ...listSankrantis(observer, range)];
  // Of two festivals on one day, the later tithi's leads: Diwali before Naraka Chaturdashi.
  for (const tithi of listTithis(range).reverse()) {
    const input = { tithi, observer, tradition };
    occurrences.push(...listFestivals(input), ...listMonthlyOccurrences(input));
  }
  for (let dayNumber = firstDay; dayNumber <= lastDay; dayNumber++) {
    occurrences.push(...listYogas(observer, dayNumber));
  }
  return occurrences
    .filter(({ dayNumber }) => dayNumber >= firstDay && dayNumber <= lastDay)
    .sort(compareOccurrences)
    .map((occurrence) => serializeOccurrence(observer, occurrence));
}
