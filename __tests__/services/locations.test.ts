import { tzOffset } from "@date-fns/tz";

import cities from "@/assets/locations/cities.json";
import timeZones from "@/assets/locations/time-zones.json";
import { REFERENCE_LOCATION } from "@/services/database";
import {
  getActiveLocation,
  getLocationStatus,
  getOffsetSchedule,
  getUtcOffsetMinutes,
} from "@/services/locations";
import { listSuggestedCities, searchCities } from "@/services/locations/search";
import { hasPlausibleTimeZone } from "@/services/locations/time-zones";
import { COVERED_YEARS } from "@/services/panchanga";
import { LOCATIONS } from "@/test-utils/panchanga";

describe("city search", () => {
  test.each([
    ["Bombay", "Mumbai"],
    ["bangalore", "Bengaluru"],
    [" BENARES ", "Varanasi"],
    ["Vṛindāvan", "Vrindavan"],
    ["sao paulo", "São Paulo"],
    ["lodz", "Łódź"],
    ["puri", "Puri"],
    ["kedar", "Kedarnath"],
    ["edison, new jersey", "Edison"],
    ["st louis", "St. Louis"],
  ])("%j finds %s first", (query, label) => {
    expect(searchCities(query)[0].location.label).toBe(label);
  });

  test("a country tells cities of one name apart", () => {
    expect(searchCities("hyderabad pakistan").map(({ location }) => location.tz)).toEqual([
      "Asia/Karachi",
    ]);
  });

  test.each(["zzzz", "[a-z]*"])("%j finds nothing", (query) => {
    expect(searchCities(query)).toEqual([]);
  });

  test("suggestions for India start with New Delhi", () => {
    expect(listSuggestedCities("Asia/Calcutta")[0].location).toEqual(REFERENCE_LOCATION);
  });
});

describe("bundled time zones", () => {
  test("cover the years of the panchanga", () => {
    expect(timeZones.lastYear).toBe(COVERED_YEARS.last);
  });

  test("fit the longitude of every city", () => {
    const mismatches = cities.names.filter(
      (_, index) =>
        !hasPlausibleTimeZone({
          lat: cities.latitudes[index],
          lon: cities.longitudes[index],
          tz: cities.regions[cities.regionIndexes[index]].tz,
        }),
    );
    expect(mismatches).toEqual([]);
  });

  test.each([
    ["Raxaul", "Asia/Kolkata"],
    ["Birgañj", "Asia/Kathmandu"],
    ["Agartala", "Asia/Kolkata"],
    ["Yuma", "America/Phoenix"],
  ])("put the border town %s in %s", (name, timeZone) => {
    expect(searchCities(name)[0].location.tz).toBe(timeZone);
  });

  test.each(["2027-03-14T06:59:00Z", "2027-03-14T07:00:00Z", "2027-12-31T12:00:00Z"])(
    "agree with Intl for New York at %s",
    (time) => {
      expect(getUtcOffsetMinutes(getOffsetSchedule(LOCATIONS.newYork), Date.parse(time))).toBe(
        tzOffset("America/New_York", new Date(time)),
      );
    },
  );
});

describe("the active location", () => {
  const defaults = { location: REFERENCE_LOCATION, locationConfirmedInZone: null };

  test.each([
    ["Asia/Kolkata", "New Delhi"],
    ["Asia/Calcutta", "New Delhi"],
    ["Asia/Katmandu", "Kathmandu"],
    ["US/Eastern", "New York"],
    ["Europe/Amsterdam", "Amsterdam"],
    ["UTC", "New Delhi"],
  ])("for a new user in %s is %s", (deviceZone, label) => {
    expect(getActiveLocation(defaults, deviceZone).label).toBe(label);
  });

  test("stays New Delhi once that is confirmed abroad", () => {
    const settings = { ...defaults, locationConfirmedInZone: "Europe/London" };
    expect(getActiveLocation(settings, "Europe/London").label).toBe("New Delhi");
  });

  test("is the one from a backup that has no confirmation", () => {
    expect(
      getActiveLocation({ ...defaults, location: LOCATIONS.pune }, "Europe/London").label,
    ).toBe("Pune");
  });

  test.each([
    [null, "unconfirmed"],
    ["Asia/Calcutta", "confirmed"],
    ["Europe/London", "deviceZoneChanged"],
  ])("confirmed in %s is %s in India", (locationConfirmedInZone, status) => {
    expect(getLocationStatus({ ...defaults, locationConfirmedInZone }, "Asia/Kolkata")).toBe(
      status,
    );
  });

  test("is reported when its zone is unknown", () => {
    const location = { ...LOCATIONS.pune, tz: "India Standard Time" };
    expect(getLocationStatus({ ...defaults, location }, "Asia/Kolkata")).toBe("invalidZone");
  });
});
