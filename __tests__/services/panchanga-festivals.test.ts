import { createAlmanac } from "@/services/panchanga";
import { findObservanceNear, LOCATIONS } from "@/test-utils/panchanga";

const almanac = createAlmanac(LOCATIONS.delhi, "smarta");

test.each([
  ["Diwali", "2024-10-31"],
  ["Diwali", "2025-10-20"],
  ["Diwali", "2026-11-08"],
  ["Diwali", "2027-10-29"],
  ["Holika Dahan", "2025-03-13"],
  ["Holika Dahan", "2026-03-03"],
  ["Holi$", "2026-03-04"],
  ["Ugadi", "2026-03-19"],
  ["Ganesh Chaturthi", "2026-09-14"],
  ["Durga Ashtami", "2026-10-19"],
  ["Maha Navami", "2026-10-19"],
  ["Makara Sankranti", "2024-01-15"],
  ["Makara Sankranti", "2027-01-15"],
  ["Chhath", "2025-10-27"],
  ["Janmashtami", "2027-08-25"],
  ["Maha Shivaratri", "2027-03-06"],
  ["Vasant Panchami", "2025-02-02"],
  ["Akshaya Tritiya", "2026-04-19"],
  ["Karwa Chauth", "2025-10-10"],
])("%s is observed on %s in New Delhi", (name, day) => {
  expect(findObservanceNear(day, name).observedDate).toBe(day);
});

test.each([
  ["Janmashtami", "2025-08-15", "2025-08-16"],
  ["Rama Navami", "2026-03-26", "2026-03-27"],
])("%s is on %s for Smartas and %s for ISKCON", (name, smartaDay, iskconDay) => {
  expect(findObservanceNear(smartaDay, name).observedDate).toBe(smartaDay);
  expect(findObservanceNear(smartaDay, name, "iskcon").observedDate).toBe(iskconDay);
});

test("the adhika month of 2026 runs from 17 May to 15 June", () => {
  const days = ["2026-05-16", "2026-05-17", "2026-06-15", "2026-06-16"];
  expect(days.map((day) => almanac.getDayDetails(day)?.lunarMonth)).toEqual([
    "Jyeshtha",
    "Adhika Jyeshtha",
    "Adhika Jyeshtha",
    "Jyeshtha",
  ]);
});

describe("windows", () => {
  const getMinutesAfterSunset = (day: string, instant: string) =>
    (Date.parse(instant) - almanac.getDayDetails(day)!.sunset) / 60_000;

  test("Pradosha ends early when Trayodashi does", () => {
    const { endUtc } = findObservanceNear("2026-03-01", "Ravi Pradosha");
    expect(getMinutesAfterSunset("2026-03-01", endUtc)).toBeLessThan(60);
  });

  test("Pradosha starts late when Trayodashi does", () => {
    const { startUtc } = findObservanceNear("2026-06-12", "Shukra Pradosha");
    expect(getMinutesAfterSunset("2026-06-12", startUtc)).toBeGreaterThan(10);
  });

  test("a Sankranti starts at its instant, even on the evening before", () => {
    expect(findObservanceNear("2027-01-15", "Sankranti").startUtc).toMatch(/^2027-01-14T15:4/);
  });

  test("the Holika fire waits for the end of Bhadra", () => {
    const { startUtc } = findObservanceNear("2025-03-13", "Holika Dahan");
    expect(getMinutesAfterSunset("2025-03-13", startUtc)).toBeGreaterThan(290);
  });

  test("a yoga ends at the next sunrise", () => {
    expect(findObservanceNear("2026-01-04", "Ravi Pushya")).toMatchObject({
      observedDate: "2026-01-04",
      startUtc: "2026-01-04T09:41:00Z",
      endUtc: "2026-01-05T01:45:00Z",
    });
  });
});
