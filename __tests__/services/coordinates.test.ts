import { getLocationName, locationFormSchema } from "@/services/locations";

const parseForm = (values: object) =>
  locationFormSchema.safeParse({
    lat: "28.61",
    lon: "77.21",
    tz: "Asia/Kolkata",
    label: "",
    ...values,
  });

test.each([
  "28.61",
  "28,61",
  "28.61° N",
  " +28.61 ",
  "n 28.61",
  "28.61 north",
  "28°36′36″N",
  "28° 36.6' N",
  "२८.६१",
])("latitude %j is 28.61", (lat) => {
  expect(parseForm({ lat }).data?.lat).toBeCloseTo(28.61, 6);
});

test.each(["-33.87", "−33,87", "33.87° S"])("latitude %j is south", (lat) => {
  expect(parseForm({ lat }).data?.lat).toBe(-33.87);
});

test.each([
  ["asia/kolkata", "Asia/Kolkata"],
  ["Kolkata", "Asia/Kolkata"],
  ["Asia/Calcutta", "Asia/Calcutta"],
  ["UTC+5:30", "+05:30"],
  ["+0530", "+05:30"],
])("time zone %j is %s", (tz, expected) => {
  expect(parseForm({ tz }).data?.tz).toBe(expected);
});

test.each([
  ["lat", "", "Enter one latitude"],
  ["lat", "1e1", "Enter one latitude"],
  ["lat", "28.61, 77.21", "Enter one latitude"],
  ["lat", "28° 75′", "Enter one latitude"],
  ["lat", "90.1", "at most 90°"],
  ["lat", "77.21 E", "N or S, not E"],
  ["lat", "-28 S", "not both"],
  ["lat", "1".repeat(41), "40 characters or fewer"],
  ["lon", "181", "at most 180°"],
  ["tz", "IST", "such as Asia/Kolkata"],
])("%s %j gets the message %j", (field, text, message) => {
  expect(parseForm({ [field]: text }).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});

test("a western longitude without its sign is refused", () => {
  expect(parseForm({ lat: "40.7", lon: "74", tz: "America/New_York" }).error?.message).toContain(
    "west needs W or a minus sign",
  );
});

test("a location without a label is named by its coordinates", () => {
  expect(getLocationName({ lat: -33.868, lon: 151.207, tz: "Australia/Sydney", label: " " })).toBe(
    "33.87° S, 151.21° E",
  );
});
