import { parseOptions } from "@/scripts/panchanga/options";
import { REFERENCE_LOCATION } from "@/services/database";
import { FIRST_COVERED_DAY, LAST_COVERED_DAY } from "@/services/panchanga";

test("the defaults are New Delhi, Smarta and all of the data", () => {
  expect(parseOptions([])).toEqual({
    location: REFERENCE_LOCATION,
    tradition: "smarta",
    from: FIRST_COVERED_DAY,
    to: LAST_COVERED_DAY,
  });
});

test("flags accept values as people type them", () => {
  expect(
    parseOptions(["--lat=40,71", "--lon=74° W", "--tz=new york", "--tradition=ISKCON"]),
  ).toMatchObject({
    location: { lat: 40.71, lon: -74, tz: "America/New_York" },
    tradition: "iskcon",
  });
});

test.each([
  ["--lat=28.6", "--lon:"],
  ["--lat=91 --lon=77 --tz=Asia/Kolkata", "--lat:"],
  ["--lat=28 --lon=77 --tz=Asia/Nowhere", "--tz:"],
  ["--tradition=other", "--tradition:"],
  ["--from=2027-02-30", "--from:"],
  ["--from=2027-03-01 --to=2027-02-01", "--from: Must not be after --to"],
  ["--city=Pune", "--city"],
])("%s is refused with %s", (args, message) => {
  expect(() => parseOptions(args.split(" "))).toThrow(message);
});
