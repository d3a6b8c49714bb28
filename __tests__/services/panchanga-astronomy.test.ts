import {
  Body,
  Observer,
  SearchAltitude,
  SearchLocalSolarEclipse,
  SearchRiseSet,
} from "astronomy-engine";
import * as fc from "fast-check";

import { shiftDay } from "@/services/dates";
import type { Location } from "@/services/locations";
import { createAlmanac, FIRST_COVERED_DAY } from "@/services/panchanga";
import { findObservanceNear, LOCATIONS } from "@/test-utils/panchanga";

const toObserver = ({ lat, lon }: Location) => new Observer(lat, lon, 0);
const getSecondsBetween = (actual: string | number, expected: Date) =>
  Math.abs(new Date(actual).getTime() - expected.getTime()) / 1000;

test("sunrise is within 15 seconds of astronomy-engine's", () => {
  const { tromso, ...locations } = LOCATIONS;
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(locations)), fc.nat(1460), (location, offset) => {
      const { sunrise } = createAlmanac(location, "smarta").getDayDetails(
        shiftDay(FIRST_COVERED_DAY, offset),
      )!;
      const expected = SearchRiseSet(
        Body.Sun,
        toObserver(location),
        1,
        new Date(sunrise - 3_600_000),
        1,
      )!;
      expect(getSecondsBetween(sunrise, expected.date)).toBeLessThan(15);
    }),
    { seed: 108 },
  );
});

test.each(["delhi", "sydney", "dallas"] as const)(
  "Sankashti in %s starts when the Moon's centre rises",
  (city) => {
    const { startUtc } = findObservanceNear("2027-01-25", "Sankashti", "smarta", LOCATIONS[city]);
    const searchStart = new Date(Date.parse(startUtc) - 3_600_000);
    const expected = SearchAltitude(Body.Moon, toObserver(LOCATIONS[city]), 1, searchStart, 1, 0)!;
    expect(getSecondsBetween(startUtc, expected.date)).toBeLessThan(45);
  },
);

describe("eclipses", () => {
  test.each([
    ["dallas", "2024-04-08", "Total Solar"],
    ["newYork", "2024-04-08", "Partial Solar"],
    ["delhi", "2027-08-02", "Partial Solar"],
    ["tromso", "2026-08-12", "Partial Solar"],
  ] as const)("contacts in %s on %s match astronomy-engine's", (city, day, name) => {
    const { startUtc, endUtc } = findObservanceNear(day, name, "smarta", LOCATIONS[city]);
    const expected = SearchLocalSolarEclipse(new Date(day), toObserver(LOCATIONS[city]));
    expect(getSecondsBetween(startUtc, expected.partial_begin.time.date)).toBeLessThan(45);
    expect(getSecondsBetween(endUtc, expected.partial_end.time.date)).toBeLessThan(45);
  });

  test("only those visible from the location are listed", () => {
    const eclipses = createAlmanac(LOCATIONS.delhi, "smarta")
      .listObservances("2024-01-01", "2027-12-31")
      .filter(({ type }) => type === "Eclipse");
    expect(eclipses.map(({ observedDate, name }) => `${observedDate} ${name}`)).toEqual([
      "2025-09-07 Total Lunar Eclipse",
      "2026-03-03 Partial Lunar Eclipse",
      "2027-08-02 Partial Solar Eclipse",
    ]);
  });

  test("one in progress at sunrise starts then", () => {
    const { startUtc } = findObservanceNear("2025-03-29", "Eclipse", "smarta", LOCATIONS.newYork);
    const { sunrise } = createAlmanac(LOCATIONS.newYork, "smarta").getDayDetails("2025-03-29")!;
    expect(getSecondsBetween(startUtc, new Date(sunrise))).toBeLessThan(45);
  });

  test("one after midnight has the date on the clock", () => {
    const eclipse = findObservanceNear("2025-03-14", "Total Lunar", "smarta", LOCATIONS.dallas);
    expect(eclipse.observedDate).toBe("2025-03-14");
  });
});
