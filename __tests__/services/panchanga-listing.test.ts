import {
  createAlmanac,
  formatWindow,
  getCalendarMonth,
  getDayListing,
  getHighlight,
  groupIntoWeeks,
} from "@/services/panchanga";
import { findObservanceNear, LOCATIONS } from "@/test-utils/panchanga";

const almanac = createAlmanac(LOCATIONS.delhi, "smarta");
const getNames = (observances: { name: string }[]) => observances.map(({ name }) => name);
const getHighlightOn = (today: string) => getHighlight(almanac, { today, uses24HourClock: true });

describe("a day's listing", () => {
  test("has a window that starts the day before it is observed", () => {
    expect(getNames(getDayListing(almanac, "2027-01-14").overlapping)).toContain(
      "Makara Sankranti",
    );
    expect(getNames(getDayListing(almanac, "2027-01-15").observed)).toContain("Makara Sankranti");
  });

  test("has a festival only on its observed date", () => {
    expect(findObservanceNear("2027-07-18", "Guru Purnima").startUtc).toMatch(/^2027-07-17T1[0-7]/);
    expect(getNames(getDayListing(almanac, "2027-07-17").overlapping)).not.toContain(
      "Guru Purnima",
    );
  });

  test("has the previous day's fast, for its parana", () => {
    expect(getDayListing(almanac, "2027-01-04").endingFast?.name).toBe("Saphala Ekadashi");
  });

  test("uses the device's midnight", () => {
    setTimeZone("Australia/Sydney");
    expect(getNames(getDayListing(almanac, "2027-01-14").overlapping)).not.toContain(
      "Makara Sankranti",
    );
  });
});

test.each([
  ["Asia/Kolkata", "Mon 10:26 – Tue 07:49"],
  ["America/New_York", "Sun 23:56 – Mon 21:19"],
  ["America/Sao_Paulo", "01:56 – 23:19"],
])("a device in %s shows a window as %s", (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(formatWindow(findObservanceNear("2027-01-18", "Ekadashi"), "2027-01-18", true)).toBe(
    expected,
  );
});

describe("the highlight", () => {
  test.each([
    ["2027-08-02", "Partial Solar Eclipse"],
    ["2026-11-08", "Diwali"],
    ["2026-01-14", "Shattila Ekadashi"],
    ["2027-01-15", "Makara Sankranti"],
    ["2027-01-08", "No special observance today"],
    ["2040-01-01", "Calendar data not available for this date"],
  ])("on %s is %s", (today, title) => {
    expect(getHighlightOn(today).title).toBe(title);
  });

  test("gives only the end of a window that started earlier", () => {
    expect(getHighlightOn("2027-01-07").timing).toBe("Until 01:53 tomorrow");
  });

  test("names the next observance on an ordinary day", () => {
    expect(getHighlightOn("2027-01-08").description).toBe(
      "Next: Makara Sankranti on Friday, 15 January",
    );
  });

  test("gives the parana on Ekadashi and the day after", () => {
    expect(getHighlightOn("2027-01-18").timing).toBe("Break the fast 13:35 – 15:42 tomorrow");
    expect(getHighlightOn("2027-01-19").paranaNote).toBe("Break the fast 13:35 – 15:42 today");
  });

  test("reads less than three weeks of the calendar", () => {
    const listObservances = jest.fn(almanac.listObservances);
    getHighlight({ ...almanac, listObservances }, { today: "2027-01-08", uses24HourClock: true });
    const days = listObservances.mock.calls.flat().sort();
    expect([days.at(0), days.at(-1)]).toEqual(["2027-01-05", "2027-01-21"]);
  });
});

test("a month names its lunar months", () => {
  expect(getCalendarMonth(almanac, "2027-01").lunarMonths).toEqual(["Pausha", "Magha"]);
});

test.each([
  [0, 5],
  [1, 4],
  [6, 6],
])("with first weekday %i, Friday 1 January is in column %i", (firstWeekday, column) => {
  const [firstWeek] = groupIntoWeeks(getCalendarMonth(almanac, "2027-01").days, firstWeekday);
  expect(firstWeek.findIndex((cell) => cell !== null)).toBe(column);
});
