import timeZonesJson from "@/assets/locations/time-zones.json";

import { findNearest } from "./distance";
import type { Coordinates, Location, OffsetSchedule, TimeZoneTables } from "./types";

// Offsets are bundled because Intl on Hermes rejects some IANA names, Asia/Kolkata among them.
const TABLES: TimeZoneTables = timeZonesJson;

const MINUTES_PER_DAY = 1440;
const MINUTES_PER_DEGREE = 4;
/** Western China and Alaska, the extremes, set their clocks about 3 hours from solar time. */
const MAX_SOLAR_DEVIATION_MINUTES = 240;
/** Polar stations keep the time of their supply base, whatever their longitude. */
const POLAR_STATION_LATITUDE = 80;
const FIXED_OFFSET = /^(?:utc|gmt)? ?([+-]) ?(0?\d|1[0-4])(?::?(00|30|45))?$/i;

type Zone = TimeZoneTables["zones"][number];

function findZone(name: string): Zone | undefined {
  return TABLES.zones.find((zone) => zone.name === name);
}

/** Accepts an IANA name or a fixed offset such as "+05:30". */
export function findSchedule(timeZone: string): OffsetSchedule | undefined {
  const zone = findZone(timeZone);
  if (zone) return TABLES.schedules[zone.schedule];
  const match = FIXED_OFFSET.exec(timeZone);
  if (!match) return undefined;
  const [, sign, hours, minutes = "0"] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return { offsets: [sign === "-" ? -magnitude : magnitude], transitions: [] };
}

/** Returns the zone that typed `text` names, such as "asia/kolkata", "New York" or "UTC+5:30". */
export function parseTimeZone(text: string): string | null {
  const trimmed = text.trim().replace(/[−–]/, "-");
  const offsetMatch = FIXED_OFFSET.exec(trimmed);
  if (offsetMatch) {
    const [, sign, hours, minutes = "00"] = offsetMatch;
    return `${sign}${hours.padStart(2, "0")}:${minutes}`;
  }
  const key = trimmed
    .toLowerCase()
    .replace(/ ?\/ ?/g, "/")
    .replaceAll(" ", "_");
  const exactMatch = TABLES.zones.find(({ name }) => name.toLowerCase() === key);
  if (exactMatch) return exactMatch.name;

  const matches = TABLES.zones.filter(({ name }) => name.toLowerCase().endsWith(`/${key}`));
  const isUnambiguous = new Set(matches.map(({ schedule }) => schedule)).size === 1;
  return isUnambiguous ? matches[0].name : null;
}

/** Returns true when `tz` is known and its clock can be the local time at the coordinates. */
export function hasPlausibleTimeZone({ lat, lon, tz }: Omit<Location, "label">): boolean {
  const schedule = findSchedule(tz);
  if (!schedule) return false;
  if (Math.abs(lat) > POLAR_STATION_LATITUDE) return true;
  // Zones across the date line differ from solar time by a whole day.
  const deviation = Math.abs(schedule.offsets[0] - lon * MINUTES_PER_DEGREE);
  return Math.min(deviation, Math.abs(MINUTES_PER_DAY - deviation)) <= MAX_SOLAR_DEVIATION_MINUTES;
}

function findNearestTimeZone(coordinates: Coordinates): string {
  return findNearest(coordinates, TABLES.mainCities).tz;
}

/** A restored `location.tz` can be any text; an unusable one gives way to the nearest city's. */
export function getOffsetSchedule(location: Location): OffsetSchedule {
  const timeZone = hasPlausibleTimeZone(location) ? location.tz : findNearestTimeZone(location);
  const schedule = findSchedule(timeZone);
  if (!schedule) throw new Error(`time-zones.json has no schedule for ${timeZone}`);
  return schedule;
}

export function getUtcOffsetMinutes(
  { offsets, transitions }: OffsetSchedule,
  instant: number,
): number {
  const index = transitions.findIndex((transition) => instant < transition);
  return offsets[index === -1 ? transitions.length : index];
}

/** Returns true when both zones show the same time throughout the data, as aliases do. */
export function haveSameOffsets(firstZone: string, secondZone: string): boolean {
  if (firstZone === secondZone) return true;
  const schedule = findSchedule(firstZone);
  return (
    schedule !== undefined && JSON.stringify(schedule) === JSON.stringify(findSchedule(secondZone))
  );
}

export function findMainCity(timeZone: string): Location | null {
  const index = findZone(timeZone)?.mainCity ?? null;
  return index === null ? null : TABLES.mainCities[index];
}

/** "New York time" for America/New_York, or the identifier of a zone without a city. */
export function formatTimeZone(timeZone: string): string {
  const city = findMainCity(timeZone);
  return city ? `${city.label} time` : timeZone;
}
