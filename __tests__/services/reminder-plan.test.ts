import { createDefaultSettings, type Settings } from "@/services/database";
import { LAST_COVERED_DAY, OBSERVANCE_TYPES } from "@/services/panchanga";
import { planReminders } from "@/services/reminders";
import { LOCATIONS } from "@/test-utils/panchanga";

const planAt = (time: string, settings: Partial<Settings> = {}) =>
  planReminders({ ...createDefaultSettings("android"), ...settings }, Date.parse(time));

test("an Ekadashi tomorrow is announced today at 19:00", () => {
  expect(planAt("2027-01-17T10:00")[0]).toMatchObject({
    triggerTime: Date.parse("2027-01-17T19:00+05:30"),
    title: "Tomorrow: Pausha Putrada Ekadashi",
    day: "2027-01-18",
  });
});

test("the reminder follows the tradition", () => {
  expect(planAt("2027-01-17T10:00", { tradition: "vaishnava" })[0].day).toBe("2027-01-19");
});

test("a reminder whose time has passed is left out", () => {
  expect(planAt("2027-01-17T19:00")[0].day).toBe("2027-01-20");
});

test("one reminder names everything on the day", () => {
  expect(planAt("2027-03-05T10:00").filter(({ day }) => day === "2027-03-06")).toMatchObject([
    { title: "Tomorrow: Maha Shivaratri", body: expect.stringContaining("Masik Shivaratri") },
  ]);
});

test.each([
  ["2027-01-04T10:00", false],
  ["2027-01-05T10:00", true],
])("at %s, the 60 days include 6 March: %s", (time, expected) => {
  expect(planAt(time).some(({ day }) => day === "2027-03-06")).toBe(expected);
});

test("the Siddhi yogas are off by default", () => {
  expect(JSON.stringify(planAt("2027-01-08T10:00"))).not.toContain("Siddhi");
  expect(planAt("2027-01-08T10:00", { mutedReminderTypes: [] })[0].title).toContain("Siddhi");
});

test("muting every type leaves no reminder", () => {
  expect(planAt("2027-01-08T10:00", { mutedReminderTypes: [...OBSERVANCE_TYPES] })).toEqual([]);
});

test("there is no reminder past the end of the data", () => {
  expect(planAt(`${LAST_COVERED_DAY}T10:00`)).toEqual([]);
});

test("the time stays 19:00 across a clock change", () => {
  setTimeZone("America/New_York");
  const dates = planAt("2027-03-01T10:00", { location: LOCATIONS.edison }).map(
    ({ triggerTime }) => new Date(triggerTime),
  );
  expect(new Set(dates.map((date) => date.getTimezoneOffset()))).toEqual(new Set([300, 240]));
  expect(new Set(dates.map((date) => date.getHours()))).toEqual(new Set([19]));
});

test("the reminder is an evening earlier when the location's sunrise would precede it", () => {
  setTimeZone("America/Los_Angeles");
  expect(planAt("2027-01-16T10:00")[0]).toMatchObject({
    triggerTime: Date.parse("2027-01-16T19:00-08:00"),
    title: "Monday: Pausha Putrada Ekadashi",
  });
});
