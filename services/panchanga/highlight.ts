import { countDaysBetween, formatLongDate, shiftDay, type DayKey } from "@/services/dates";
import type { EnvironmentState } from "@/services/environment";

import type { Almanac } from "./almanac";
import { NO_DATA_MESSAGE } from "./coverage";
import { formatWindowFromToday } from "./format";
import { getDayListing } from "./listing";
import type { Observance, ObservanceType } from "./types";

/** Ekadashi, Purnima and Amavasya are never further apart than this. */
const LOOKAHEAD_DAYS = 13;
/** These occur on about one day in three, which is too often to announce. */
const FREQUENT_TYPES: ObservanceType[] = ["Sarvartha Siddhi", "Amrita Siddhi"];

type HighlightContext = Pick<EnvironmentState, "today" | "uses24HourClock">;

/** What the Today screen says about the day. */
interface Highlight {
  title: string;
  type?: ObservanceType;
  moonPhase?: number;
  timing?: string;
  description?: string;
  /** Set on the day after an Ekadashi. */
  paranaNote?: string;
}

function describeNextObservance(almanac: Almanac, today: DayKey): string | undefined {
  const next = almanac
    .listObservances(shiftDay(today, 1), shiftDay(today, LOOKAHEAD_DAYS))
    .find(({ type }) => !FREQUENT_TYPES.includes(type));
  if (!next) return undefined;
  if (countDaysBetween(today, next.observedDate) === 1) return `Tomorrow: ${next.name}`;
  return `Next: ${next.name} on ${formatLongDate(next.observedDate, today)}`;
}

function describeTiming(
  observance: Observance,
  { today, uses24HourClock }: HighlightContext,
): string {
  // The end of the Ekadashi tithi would be misread as the end of the fast.
  const window = formatWindowFromToday(observance.parana ?? observance, today, uses24HourClock);
  const timing = observance.parana
    ? `Break the fast ${window}`
    : window.charAt(0).toUpperCase() + window.slice(1);
  return observance.approximate ? `${timing} (approximate)` : timing;
}

export function getHighlight(almanac: Almanac, context: HighlightContext): Highlight {
  const { today } = context;
  const details = almanac.getDayDetails(today);
  if (!details) return { title: NO_DATA_MESSAGE };

  const { observed, endingFast } = getDayListing(almanac, today);
  const observance = observed.at(0);
  return {
    title: observance?.name ?? "No special observance today",
    type: observance?.type,
    moonPhase: details.moonPhase,
    timing: observance && describeTiming(observance, context),
    description: observance?.suggestion ?? describeNextObservance(almanac, today),
    paranaNote: endingFast && describeTiming(endingFast, context),
  };
}
