import type { NumberFormat } from "@/hooks/useNumberFormat";
import type { Vow } from "@/services/database";
import { countDaysBetween, formatShortDate, type DayKey } from "@/services/dates";
import type { Projection, VowProgress } from "@/services/vows";

/** Lower rates keep two decimals, so that slow progress does not read as none. */
const MIN_WHOLE_RATE = 10;

export function formatRate(rate: number, { formatExact }: NumberFormat): string {
  if (rate >= MIN_WHOLE_RATE) return formatExact(Math.floor(rate));
  return rate > 0 && rate < 0.01 ? "Under 0.01" : String(Number(rate.toFixed(2)));
}

export function formatProjection(projection: Projection): string {
  switch (projection.kind) {
    case "date":
      return formatShortDate(projection.day);
    case "noPractice":
      return "Not enough practice yet";
    case "beyondCentury":
      return "More than 100 years away";
  }
}

/** Returns the state of a vow that is closed or not started; undefined while it is in progress. */
export function describeVowStatus(
  vow: Vow,
  today: DayKey,
  { formatQuantity }: NumberFormat,
): string | undefined {
  if (vow.status === "abandoned")
    return `Abandoned on ${formatShortDate(vow.abandonedAt ?? today)}`;
  if (vow.status === "completed")
    return `Fulfilled on ${formatShortDate(vow.completedAt ?? today)}`;
  if (vow.startDate > today)
    return `Starts in ${formatQuantity(countDaysBetween(today, vow.startDate), "day")}`;
  return undefined;
}

export function describeVowPace(
  { dailyRate, finish }: VowProgress,
  numberFormat: NumberFormat,
): string {
  if (finish.kind !== "date") return formatProjection(finish);
  return `${formatRate(dailyRate, numberFormat)} a day · finishing ${formatProjection(finish)}`;
}
