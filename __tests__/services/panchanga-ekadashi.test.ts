import { createAlmanac } from "@/services/panchanga";
import { findObservanceNear, LOCATIONS } from "@/test-utils/panchanga";

describe("the fasting day", () => {
  test.each([
    ["2024-03-06", "2024-03-07"],
    ["2024-06-02", "2024-06-03"],
    ["2025-03-25", "2025-03-26"],
    ["2025-06-06", "2025-06-07"],
    ["2025-06-21", "2025-06-22"],
    ["2025-11-01", "2025-11-02"],
    ["2025-12-30", "2025-12-31"],
    ["2026-07-10", "2026-07-11"],
    ["2026-08-23", "2026-08-24"],
    ["2026-11-20", "2026-11-21"],
    ["2027-01-18", "2027-01-19"],
    ["2027-07-29", "2027-07-30"],
    ["2027-10-25", "2027-10-26"],
  ])("is %s for Smartas and %s for Vaishnavas", (smartaDay, vaishnavaDay) => {
    expect(findObservanceNear(smartaDay, "Ekadashi").observedDate).toBe(smartaDay);
    expect(findObservanceNear(smartaDay, "Ekadashi", "vaishnava").observedDate).toBe(vaishnavaDay);
  });

  test.each(["2026-05-27", "2027-03-04"])("is the second sunrise of a vriddhi tithi: %s", (day) => {
    expect(findObservanceNear(day, "Ekadashi").observedDate).toBe(day);
  });

  test.each([
    ["newYork", "2026-01-14"],
    ["sydney", "2026-07-10"],
  ] as const)("in %s is %s", (city, day) => {
    expect(findObservanceNear(day, "Ekadashi", "smarta", LOCATIONS[city]).observedDate).toBe(day);
  });

  test("differs between Pune and New Jersey 11 times in 2027", () => {
    const [puneDays, edisonDays] = [LOCATIONS.pune, LOCATIONS.edison].map((location) =>
      createAlmanac(location, "smarta")
        .listObservances("2027-01-01", "2027-12-31")
        .filter(({ type }) => type === "Ekadashi")
        .map(({ observedDate }) => observedDate),
    );
    expect(puneDays).toHaveLength(25);
    expect(puneDays.filter((day) => !edisonDays.includes(day))).toHaveLength(11);
  });
});

describe("ISKCON", () => {
  test("fasts on a Dwadashi that has Shravana from sunrise to sunrise", () => {
    expect(findObservanceNear("2027-09-12", "Ekadashi", "iskcon", LOCATIONS.chennai)).toMatchObject(
      { observedDate: "2027-09-12", name: "Parsva Ekadashi (Vijaya Mahadvadashi)" },
    );
  });

  test("fasts a day after other Vaishnavas before a vriddhi Purnima", () => {
    expect(findObservanceNear("2027-06-15", "Ekadashi", "vaishnava").observedDate).toBe(
      "2027-06-14",
    );
    expect(findObservanceNear("2027-06-15", "Pakshavardhini", "iskcon").observedDate).toBe(
      "2027-06-15",
    );
  });

  test("does not postpone for a Purnima that ends within a minute of its second sunrise", () => {
    expect(findObservanceNear("2026-06-25", "Ekadashi", "iskcon").observedDate).toBe("2026-06-25");
  });
});

describe("parana", () => {
  test("is the first fifth of the next daylight", () => {
    expect(findObservanceNear("2026-01-14", "Ekadashi").parana).toEqual({
      startUtc: "2026-01-15T01:45:00Z",
      endUtc: "2026-01-15T03:51:00Z",
    });
  });

  test("moves to the afternoon when Hari Vasara fills the morning", () => {
    expect(findObservanceNear("2027-01-18", "Ekadashi").parana).toEqual({
      startUtc: "2027-01-19T08:05:00Z",
      endUtc: "2027-01-19T10:12:00Z",
    });
  });

  test("is the first third of the daylight for ISKCON", () => {
    expect(findObservanceNear("2026-07-11", "Ekadashi", "iskcon").parana).toEqual({
      startUtc: "2026-07-12T00:02:00Z",
      endUtc: "2026-07-12T04:38:00Z",
    });
  });

  test("ends early with Dwadashi", () => {
    const { tithi } = createAlmanac(LOCATIONS.delhi, "smarta").getDayDetails("2026-05-28")!;
    const { parana } = findObservanceNear("2026-05-27", "Ekadashi");
    expect(tithi.name).toBe("Dwadashi");
    expect(Math.abs(Date.parse(parana!.endUtc) - tithi.end)).toBeLessThanOrEqual(30_000);
  });
});

test.each([
  ["2026-02-27", "Amalaki Ekadashi"],
  ["2026-05-27", "Padmini Ekadashi"],
  ["2026-06-11", "Parama Ekadashi"],
  ["2026-06-25", "Nirjala Ekadashi"],
])("%s is named %s", (day, name) => {
  expect(findObservanceNear(day, "Ekadashi")).toMatchObject({ id: `ekadashi-${day}`, name });
});
