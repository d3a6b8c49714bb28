export type NumberStyle = "indian" | "intl";

const COMPACT_UNITS: Record<NumberStyle, { size: number; suffix: string }[]> = {
  indian: [
    { size: 10_000_000, suffix: "Cr" },
    { size: 100_000, suffix: "L" },
  ],
  intl: [
    { size: 1_000_000_000, suffix: "B" },
    { size: 1_000_000, suffix: "M" },
    { size: 1000, suffix: "K" },
  ],
};

// Hermes sends each Intl call to the platform, which is too slow for the press path.
const GROUP_BOUNDARIES: Record<NumberStyle, RegExp> = {
  indian: /\B(?=(\d{2})*\d{3}$)/g,
  intl: /\B(?=(\d{3})+$)/g,
};

export function resolveNumberStyle(
  setting: NumberStyle | "auto",
  regionCode: string | null,
): NumberStyle {
  if (setting !== "auto") return setting;
  return regionCode === "IN" ? "indian" : "intl";
}

/** Formats the integer `value` as "1,25,000" or "125,000". */
export function formatExact(value: number, style: NumberStyle): string {
  return String(value).replace(GROUP_BOUNDARIES[style], ",");
}

/** Formats `value` as "1.25L" or "125K". Truncates, so a target never looks reached early. */
export function formatCompact(value: number, style: NumberStyle): string {
  const unit = COMPACT_UNITS[style].find(({ size }) => value >= size);
  if (!unit) return formatExact(value, style);
  const hundredths = Math.floor(value / (unit.size / 100));
  return `${hundredths / 100}${unit.suffix}`;
}

/** Returns `noun`, with a plural "s" unless `count` is 1. */
export function pluralize(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 mala", "1,728 repetitions" */
export function formatQuantity(value: number, noun: string, style: NumberStyle): string {
  return `${formatExact(value, style)} ${pluralize(noun, value)}`;
}
