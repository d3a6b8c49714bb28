import { writeJson } from "@/scripts/panchanga/write-json";
import { normalizeSearchText } from "@/services/locations/normalize";
import type { CityTables } from "@/services/locations/types";

import { selectCities, type SourceCity } from "./cities";
import { createInternTable } from "./intern";
import { createTimeZoneTables } from "./time-zones";

function createCityTables(cities: SourceCity[]): CityTables {
  const regions = createInternTable<CityTables["regions"][number]>();
  const regionIndexes = cities.map(({ region, tz }) => regions.addValue({ label: region, tz }));
  return {
    regions: regions.values,
    names: cities.map(({ label }) => label),
    searchKeys: cities.map(
      ({ label, otherNames }) => `|${[label, ...otherNames].map(normalizeSearchText).join("|")}|`,
    ),
    latitudes: cities.map(({ lat }) => lat),
    longitudes: cities.map(({ lon }) => lon),
    regionIndexes,
  };
}

const cities = selectCities();
writeJson("assets/locations/cities.json", createCityTables(cities));
writeJson("assets/locations/time-zones.json", createTimeZoneTables(cities));
