import { WEEKDAY_NAMES } from "@/services/dates";

import { getWeekdayIndex } from "./day-numbers";
import { listNakshatras } from "./ephemeris";
import { intersectIntervals } from "./intervals";
import type { NakshatraName } from "./names";
import type { Observer } from "./observer";
import type { ObservanceType, Occurrence } from "./types";

interface Yoga {
  type: ObservanceType;
  suggestion: string;
  nakshatras: Partial<Record<(typeof WEEKDAY_NAMES)[number], NakshatraName[]>>;
}

const YOGAS: Yoga[] = [
  {
    type: "Ravi Pushya",
    suggestion: "Begin a new mantra, or use a new mala for the first time.",
    nakshatras: { Sunday: ["Pushya"] },
  },
  {
    type: "Guru Pushya",
    suggestion: "Repeat your guru mantra, or begin the study of a scripture.",
    nakshatras: { Thursday: ["Pushya"] },
  },
  {
    type: "Amrita Siddhi",
    suggestion: "Sit longer than usual, with a mantra for healing or long life.",
    nakshatras: {
      Sunday: ["Hasta"],
      Monday: ["Mrigashira"],
      Tuesday: ["Ashwini"],
      Wednesday: ["Anuradha"],
      Thursday: ["Pushya"],
      Friday: ["Revati"],
      Saturday: ["Rohini"],
    },
  },
  {
    type: "Sarvartha Siddhi",
    suggestion: "Take a vow in this window, or add malas to one you are keeping.",
    nakshatras: {
      Sunday: [
        "Ashwini",
        "Pushya",
        "Uttara Phalguni",
        "Hasta",
        "Mula",
        "Uttara Ashadha",
        "Uttara Bhadrapada",
      ],
      Monday: ["Rohini", "Mrigashira", "Pushya", "Anuradha", "Shravana"],
      Tuesday: ["Ashwini", "Krittika", "Ashlesha", "Uttara Bhadrapada"],
      Wednesday: ["Krittika", "Rohini", "Mrigashira", "Hasta", "Anuradha"],
      Thursday: ["Ashwini", "Punarvasu", "Pushya", "Anuradha", "Revati"],
      Friday: ["Ashwini", "Punarvasu", "Anuradha", "Shravana", "Revati"],
      Saturday: ["Rohini", "Swati", "Shravana"],
    },
  },
];

/** Returns the yogas of one sunrise-to-sunrise day. Consecutive nakshatras share one window. */
export function listYogas(observer: Observer, dayNumber: number): Occurrence[] {
  const weekday = WEEKDAY_NAMES[getWeekdayIndex(dayNumber)];
  const day = { start: observer.getSunrise(dayNumber), end: observer.getSunrise(dayNumber + 1) };
  const dayNakshatras = listNakshatras(day).filter((nakshatra) =>
    intersectIntervals(nakshatra, day),
  );

  const occurrences: Occurrence[] = [];
  for (const { type, suggestion, nakshatras } of YOGAS) {
    const matches = dayNakshatras.filter(({ name }) => nakshatras[weekday]?.includes(name));
    if (matches.length === 0) continue;
    occurrences.push({
      type,
      name: `${type} Yoga`,
      suggestion,
      dayNumber,
      window: {
        start: Math.max(day.start, matches[0].start),
        end: Math.min(day.end, matches[matches.length - 1].end),
      },
      windowLabel: `Moon in ${matches.map(({ name }) => name).join(", then ")}`,
    });
  }
  return occurrences;
}
