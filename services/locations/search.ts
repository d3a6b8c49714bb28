import citiesJson from "@/assets/locations/cities.json";

import { normalizeSearchText } from "./normalize";
import { findMainCity } from "./time-zones";
import type { CityTables, Location } from "./types";

const TABLES: CityTables = citiesJson;
const REGION_KEYS = TABLES.regions.map(({ label }) => ` ${normalizeSearchText(label)}`);
const MAX_RESULT_COUNT = 40;

interface City {
  id: number;
  /** "Maharashtra, India" */
  region: string;
  location: Location;
}

function getCity(index: number): City {
  const { label: region, tz } = TABLES.regions[TABLES.regionIndexes[index]];
  const location = {
    lat: TABLES.latitudes[index],
    lon: TABLES.longitudes[index],
    tz,
    label: TABLES.names[index],
  };
  return { id: index, region, location };
}

function hasWordPrefix(index: number, word: string): boolean {
  const searchKey = TABLES.searchKeys[index];
  return (
    searchKey.includes(`|${word}`) ||
    searchKey.includes(` ${word}`) ||
    REGION_KEYS[TABLES.regionIndexes[index]].includes(` ${word}`)
  );
}

/** Ranks whole names, then name prefixes, then words of the name and region; each by population. */
export function searchCities(query: string): City[] {
  const text = normalizeSearchText(query);
  const words = text.split(" ");
  const prefix = `|${text}`;
  const exactMatches: number[] = [];
  const prefixMatches: number[] = [];
  const wordMatches: number[] = [];
  TABLES.searchKeys.forEach((searchKey, index) => {
    if (searchKey.includes(prefix)) {
      (searchKey.includes(`${prefix}|`) ? exactMatches : prefixMatches).push(index);
    } else if (words.every((word) => hasWordPrefix(index, word))) {
      wordMatches.push(index);
    }
  });
  return [...exactMatches, ...prefixMatches, ...wordMatches]
    .slice(0, MAX_RESULT_COUNT)
    .map(getCity);
}

/** Returns the most populous cities of `timeZone`, or of the world for a zone that has none. */
export function listSuggestedCities(timeZone: string): City[] {
  const mainCity = findMainCity(timeZone);
  return [...TABLES.regionIndexes.keys()]
    .filter((index) => !mainCity || TABLES.regions[TABLES.regionIndexes[index]].tz === mainCity.tz)
    .slice(0, MAX_RESULT_COUNT)
    .map(getCity);
}

export function isListedCity({ lat, label }: Location): boolean {
  return TABLES.names.some((name, index) => name === label && TABLES.latitudes[index] === lat);
}
