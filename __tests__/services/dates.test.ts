import { formatTime, getGreeting, toDayKey, toInstant } from "@/services/dates";

test.each([
  [4, "Good night"],
  [5, "Good morning"],
  [11, "Good morning"],
  [12, "Good afternoon"],
  [16, "Good afternoon"],
  [17, "Good evening"],
  [21, "Good evening"],
  [22, "Good night"],
])("the greeting at %d:30 is %s", (hour, expected) => {
  expect(getGreeting(new Date(2027, 0, 7, hour, 30).getTime())).toBe(expected);
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "America/Santiago"])(
  "a day key survives a round trip in %s",
  (timeZone) => {
    setTimeZone(timeZone);
    expect(toDayKey(toInstant("2027-09-05"))).toBe("2027-09-05");
  },
);

test.each([
  ["00:05", "12:05 am"],
  ["11:59", "11:59 am"],
  ["12:00", "12:00 pm"],
  ["23:07", "11:07 pm"],
])("%s reads %s on a 12-hour clock", (timeOfDay, expected) => {
  expect(formatTime(`2027-01-07T${timeOfDay}+05:30`, false)).toBe(expected);
});
