import { REFERENCE_LOCATION } from "@/services/database";
import { shiftDay } from "@/services/dates";
import type { Location } from "@/services/locations";
import { createAlmanac, type Tradition } from "@/services/panchanga";

export const LOCATIONS = {
  apia: { lat: -13.83, lon: -171.77, tz: "Pacific/Apia", label: "Apia" },
  chennai: { lat: 13.0878, lon: 80.2783, tz: "Asia/Kolkata", label: "Chennai" },
  dallas: { lat: 32.78, lon: -96.81, tz: "America/Chicago", label: "Dallas" },
  delhi: REFERENCE_LOCATION,
  edison: { lat: 40.519, lon: -74.412, tz: "America/New_York", label: "Edison" },
  newYork: { lat: 40.714, lon: -74.006, tz: "America/New_York", label: "New York" },
  pagoPago: { lat: -14.28, lon: -170.7, tz: "Pacific/Pago_Pago", label: "Pago Pago" },
  pune: { lat: 18.52, lon: 73.855, tz: "Asia/Kolkata", label: "Pune" },
  sydney: { lat: -33.868, lon: 151.207, tz: "Australia/Sydney", label: "Sydney" },
  tromso: { lat: 69.649, lon: 18.955, tz: "Europe/Oslo", label: "Tromsø" },
} satisfies Record<string, Location>;

/** Returns the only observance within three days of `day` whose name matches `pattern`. */
export function findObservanceNear(
  day: string,
  pattern: string,
  tradition: Tradition = "smarta",
  location = LOCATIONS.delhi,
) {
  const matches = createAlmanac(location, tradition)
    .listObservances(shiftDay(day, -3), shiftDay(day, 3))
    .filter(({ name }) => new RegExp(pattern).test(name));
  if (matches.length !== 1) throw new Error(`${matches.length} matches of ${pattern} near ${day}`);
  return matches[0];
}
