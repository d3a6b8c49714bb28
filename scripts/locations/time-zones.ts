import { tzOffset } from "@date-fns/tz";
import { getAllTimezones } from "countries-and-timezones";

import { REFERENCE_LOCATION } from "@/services/database";
import { normalizeSearchText } from "@/services/locations/normalize";
import type { Location, OffsetSchedule, TimeZoneTables } from "@/services/locations/types";
import { COVERED_YEARS } from "@/services/panchanga/coverage";
import { DAY_MS, findTransition, roundToMinute } from "@/services/panchanga/intervals";

import { createInternTable } from "./intern";

/** IANA's placeholder for an unset zone, which Intl rejects. */
const PLACEHOLDER_ZONE = "Factory";

function computeSchedule(timeZone: string): OffsetSchedule {
  const getOffset = (instant: number): number => tzOffset(timeZone, new Date(instant));
  const end = Date.UTC(COVERED_YEARS.last + 1, 0);
  const findNextChange = (start: number): number | null => {
    const offset = getOffset(start);
    return findTransition({ start, end }, 7 * DAY_MS, (instant) => getOffset(instant) !== offset);
  };

  const start = Date.UTC(COVERED_YEARS.first, 0);
  const schedule: OffsetSchedule = { offsets: [getOffset(start)], transitions: [] };
  for (let change = findNextChange(start); change !== null; change = findNextChange(change)) {
    schedule.offsets.push(getOffset(change));
    schedule.transitions.push(roundToMinute(change));
  }
  return schedule;
}

function getCanonicalName(timeZone: string): string {
  return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
}

/** Returns the city that each canonical zone is named after, or else its first in `cities`. */
function selectMainCities(cities: Location[]): Map<string, Location> {
  const mainCities = new Map<string, Location>();
  for (const timeZone of new Set(cities.map(({ tz }) => tz))) {
    const zoneCities = cities.filter(({ tz }) => tz === timeZone);
    const zoneCityName = normalizeSearchText(timeZone.slice(timeZone.lastIndexOf("/")));
    const { lat, lon, tz, label } =
      zoneCities.find((city) => normalizeSearchText(city.label) === zoneCityName) ?? zoneCities[0];
    mainCities.set(getCanonicalName(timeZone), { lat, lon, tz, label });
  }
  return mainCities.set(getCanonicalName(REFERENCE_LOCATION.tz), REFERENCE_LOCATION);
}

export function createTimeZoneTables(cities: Location[]): TimeZoneTables {
  const mainCityByZone = selectMainCities(cities);
  const schedules = createInternTable<OffsetSchedule>();
  const mainCities = createInternTable<Location>();
  const zones = Object.keys(getAllTimezones({ deprecated: true }))
    .filter((name) => name !== PLACEHOLDER_ZONE)
    .map((name) => {
      const mainCity = mainCityByZone.get(getCanonicalName(name));
      return {
        name,
        schedule: schedules.addValue(computeSchedule(name)),
        mainCity: mainCity ? mainCities.addValue(mainCity) : null,
      };
    });
  return {
    lastYear: COVERED_YEARS.last,
    schedules: schedules.values,
    mainCities: mainCities.values,
    zones,
  };
}
