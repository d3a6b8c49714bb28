import type { Settings } from "@/services/database";

export type Location = Settings["location"];
export type Coordinates = Pick<Location, "lat" | "lon">;

/** `offsets[n]`, in minutes east of UTC, applies until `transitions[n]`, in epoch milliseconds. */
export interface OffsetSchedule {
  offsets: number[];
  transitions: number[];
}

/** The format of assets/locations/time-zones.json. */
export interface TimeZoneTables {
  lastYear: number;
  schedules: OffsetSchedule[];
  mainCities: Location[];
  /** Every IANA name, legacy names included, with indexes into the two lists above. */
  zones: { name: string; schedule: number; mainCity: number | null }[];
}

/** The format of assets/locations/cities.json: one column per field, most populous city first. */
export interface CityTables {
  regions: { label: string; tz: string }[];
  names: string[];
  /** Normalized current and former names, each enclosed in "|". */
  searchKeys: string[];
  latitudes: number[];
  longitudes: number[];
  regionIndexes: number[];
}
