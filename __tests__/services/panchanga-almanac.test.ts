import * as fc from "fast-check";

import timeZones from "@/assets/locations/time-zones.json";
import bundledObservances from "@/assets/panchanga/observances.json";
import { shiftDay } from "@/services/dates";
import type { Location } from "@/services/locations";
import {
  createAlmanac,
  FIRST_COVERED_DAY,
  LAST_COVERED_DAY,
  type Tradition,
} from "@/services/panchanga";
import { findObservanceNear, LOCATIONS } from "@/test-utils/panchanga";

const EXTREME_LOCATIONS: Location[] = [
  LOCATIONS.apia,
  LOCATIONS.tromso,
  { lat: 65.68, lon: -18.09, tz: "Atlantic/Reykjavik", label: "Akureyri" },
  { lat: 1.87, lon: -157.43, tz: "Pacific/Kiritimati", label: "Kiritimati" },
  { lat: 78.22, lon: 15.65, tz: "Arctic/Longyearbyen", label: "Longyearbyen" },
  { lat: 90, lon: 180, tz: "UTC", label: "North Pole" },
  { lat: -90, lon: 0, tz: "Antarctica/South_Pole", label: "South Pole" },
];

function checkEverywhere(assertion: (almanac: ReturnType<typeof createAlmanac>) => void) {
  const locations = fc.constantFrom<Location>(...timeZones.mainCities);
  const traditions = fc.constantFrom<Tradition>("smarta", "vaishnava", "iskcon");
  fc.assert(
    fc.property(locations, traditions, (location, tradition) =>
      assertion(createAlmanac(location, tradition)),
    ),
    {
      seed: 108,
      numRuns: 16,
      examples: EXTREME_LOCATIONS.map((location): [Location, Tradition] => [location, "iskcon"]),
    },
  );
}

test("observances.json is what the rules give for New Delhi", () => {
  const almanac = createAlmanac(LOCATIONS.delhi, "smarta");
  expect(almanac.listObservances(FIRST_COVERED_DAY, LAST_COVERED_DAY)).toEqual(bundledObservances);
});

test.each([shiftDay(FIRST_COVERED_DAY, -1), shiftDay(LAST_COVERED_DAY, 1), "2100-01-01"])(
  "%s is outside the data",
  (day) => {
    const almanac = createAlmanac(LOCATIONS.delhi, "smarta");
    expect(almanac.getDayDetails(day)).toBeNull();
    expect(almanac.listObservances(day, day)).toEqual([]);
  },
);

describe("at any location", () => {
  test("the 13 lunar months from Chaitra 2026 have each tithi observance once", () => {
    checkEverywhere((almanac) => {
      const idsByType: Record<string, Set<string>> = {};
      for (const { type, id } of almanac.listObservances("2026-03-23", "2027-04-11"))
        (idsByType[type] ??= new Set()).add(id);
      const counts = Object.fromEntries(
        Object.entries(idsByType).map(([type, ids]) => [type, ids.size]),
      );
      expect(counts).toMatchObject({
        Ekadashi: 26,
        Pradosha: 26,
        Purnima: 13,
        Amavasya: 13,
        Sankashti: 13,
        "Masik Shivaratri": 13,
        Sankranti: 12,
        Festival: 30,
      });
    });
  });

  test("parana follows both the tithi and the next sunrise", () => {
    checkEverywhere((almanac) => {
      const ekadashis = almanac
        .listObservances("2027-01-01", "2027-06-30")
        .filter(({ parana }) => parana);
      for (const { parana, endUtc, observedDate } of ekadashis) {
        const { sunrise } = almanac.getDayDetails(shiftDay(observedDate, 1))!;
        expect(Date.parse(parana!.startUtc)).toBeGreaterThanOrEqual(
          Math.max(Date.parse(endUtc), sunrise - 30_000),
        );
      }
    });
  });

  test("asking day by day gives the same records as asking for the range", () => {
    checkEverywhere((almanac) => {
      const days = Array.from({ length: 70 }, (_, index) => shiftDay(LAST_COVERED_DAY, index - 69));
      expect(days.flatMap((day) => almanac.listObservances(day, day))).toEqual(
        almanac.listObservances(days[0], LAST_COVERED_DAY),
      );
    });
  });
});

test("the same sunrise has a later date across the date line", () => {
  const [pagoPagoDay, apiaDay] = [LOCATIONS.pagoPago, LOCATIONS.apia].map(
    (location) => findObservanceNear("2027-02-02", "Ekadashi", "smarta", location).observedDate,
  );
  expect(apiaDay).toBe(shiftDay(pagoPagoDay, 1));
});

test.each([
  ["2027-01-03", true],
  ["2027-03-18", undefined],
  ["2027-06-14", true],
])("in Tromsø near %s, approximate is %s", (day, expected) => {
  expect(findObservanceNear(day, "Ekadashi", "smarta", LOCATIONS.tromso).approximate).toBe(
    expected,
  );
});

test.each([
  ["pune", "Asia/Calcutta"],
  ["edison", "US/Eastern"],
  ["sydney", "Mars/Olympus"],
  ["apia", "constructor"],
  ["dallas", "Asia/Tokyo"],
] as const)("%s keeps its days when its zone is stored as %s", (city, tz) => {
  const [actual, expected] = [{ ...LOCATIONS[city], tz }, LOCATIONS[city]].map((location) =>
    createAlmanac(location, "smarta").listObservances("2027-01-01", "2027-03-31"),
  );
  expect(actual).toEqual(expected);
});
