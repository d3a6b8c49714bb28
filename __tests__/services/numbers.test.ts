import {
  formatCompact,
  formatExact,
  parseWholeNumber,
  resolveNumberStyle,
} from "@/services/numbers";

test.each([
  [999, "999", "999"],
  [1000, "1,000", "1K"],
  [99_999, "99,999", "99.99K"],
  [115_000, "1.15L", "115K"],
  [125_000, "1.25L", "125K"],
  [1_200_000, "12L", "1.2M"],
  [2_399_999, "23.99L", "2.39M"],
  [12_000_000, "1.2Cr", "12M"],
])("formatCompact truncates %d to %s and %s", (value, indian, intl) => {
  expect([formatCompact(value, "indian"), formatCompact(value, "intl")]).toEqual([indian, intl]);
});

test.each([0, 108, 1728, 100_000, 2_400_000, 123_456_789])(
  "formatExact groups %d as Intl does",
  (value) => {
    expect(formatExact(value, "indian")).toBe(value.toLocaleString("en-IN"));
    expect(formatExact(value, "intl")).toBe(value.toLocaleString("en-US"));
  },
);

test.each([
  ["IN", "indian"],
  ["US", "intl"],
  [null, "intl"],
])("the automatic format in region %s is %s", (regionCode, expected) => {
  expect(resolveNumberStyle("auto", regionCode)).toBe(expected);
});

test.each([
  ["1,00,000", 100_000],
  ["100,000", 100_000],
  ["100 000", 100_000],
  [" 108 ", 108],
  ["१०८", 108],
  ["௧௦௮", 108],
])("parseWholeNumber reads %j", (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each(["", "1.5", "1.000", "1,5", "-3", "1e3", "0x10", "10 8", "abc"])(
  "parseWholeNumber rejects %j",
  (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  },
);
