import { getGreeting, toDayKey, toLocalDate } from "@/services/dates";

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
    expect(toDayKey(toLocalDate("2027-09-05"))).toBe("2027-09-05");
  },
);
