import type { Settings } from "@/services/database";
import type { DayKey } from "@/services/dates";

import type { Interval } from "./intervals";

export type Tradition = Settings["tradition"];

/** In order of precedence, for the highlight and within a day's list. */
export const OBSERVANCE_TYPES = [
  "Eclipse",
  "Festival",
  "Ekadashi",
  "Sankranti",
  "Purnima",
  "Amavasya",
  "Pradosha",
  "Sankashti",
  "Masik Shivaratri",
  "Guru Pushya",
  "Ravi Pushya",
  "Amrita Siddhi",
  "Sarvartha Siddhi",
] as const;

export type ObservanceType = (typeof OBSERVANCE_TYPES)[number];

export interface UtcWindow {
  startUtc: string;
  endUtc: string;
}

export interface Observance extends UtcWindow {
  id: string;
  type: ObservanceType;
  name: string;
  /** The date at the location on which to observe. */
  observedDate: DayKey;
  suggestion: string;
  /** What the window is, such as a tithi's name or "Evening worship". */
  windowLabel: string;
  /** When to break the fast. Ekadashi only. */
  parana?: UtcWindow;
  /** Present when a convention replaces a sunrise, sunset or moonrise that does not occur. */
  approximate?: true;
}

/** The result of a rule, before it is serialized as an Observance. */
export interface Occurrence extends Pick<
  Observance,
  "type" | "name" | "suggestion" | "windowLabel"
> {
  /** Days from 1970-01-01 to the observed date. */
  dayNumber: number;
  window: Interval;
  parana?: Interval;
  isApproximate?: boolean;
}

/** Geocentric equatorial positions of date, in kilometres. */
export interface EclipseSample {
  sun: number[];
  moon: number[];
}

/** The format of assets/panchanga/ephemeris.json. Instants are epoch seconds. */
export interface EphemerisTables {
  /** Starts at a new moon, so lunar month `n` starts at index `30 * n`. */
  tithiStarts: number[];
  /** For each lunar month, the sidereal sign of the Sun at its start. 0 is Mesha. */
  newMoonSigns: number[];
  /** Starts at Ashwini. */
  nakshatraStarts: number[];
  /** Starts at Mesha. */
  signStarts: number[];
  /** Values a day apart from `start`. The transit delay is from mean noon to solar noon. */
  sun: { start: number; declinationDegrees: number[]; transitDelaySeconds: number[] };
  /** First and last contact with the umbra, and the total phase where there is one. */
  lunarEclipses: { partial: Interval; total: Interval | null }[];
  /** `samples` are an hour apart from `start`, when Greenwich is at `siderealDegrees`. */
  solarEclipses: { start: number; siderealDegrees: number; samples: EclipseSample[] }[];
}
