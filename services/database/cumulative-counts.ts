import sortedIndex from "lodash/sortedIndex";
import { memoizeOne } from "memoize-one";

import type { DayKey } from "@/services/dates";

import { listDailyTotals, type Totals } from "./daily-totals";

/** One mantra's prefix sums, so that a vow costs a binary search and not a pass over history. */
interface CumulativeCounts {
  /** Ascending. */
  days: DayKey[];
  /** `sums[index]` is the count before `days[index]`. One more entry holds the lifetime count. */
  sums: number[];
}

const getCumulativeCountsByMantra = memoizeOne((totals: Totals) => {
  const countsByMantra: Record<string, CumulativeCounts> = {};
  for (const { date, mantraCounts } of listDailyTotals(totals)) {
    for (const mantraId in mantraCounts) {
      const { days, sums } = (countsByMantra[mantraId] ??= { days: [], sums: [0] });
      sums.push(sums[days.length] + mantraCounts[mantraId]);
      days.push(date);
    }
  }
  return countsByMantra;
});

function getCumulativeCounts(totals: Totals, mantraId: string): CumulativeCounts {
  return getCumulativeCountsByMantra(totals)[mantraId] ?? { days: [], sums: [0] };
}

export function listLifetimeCounts(totals: Totals): { mantraId: string; count: number }[] {
  return Object.entries(getCumulativeCountsByMantra(totals)).map(([mantraId, { days, sums }]) => ({
    mantraId,
    count: sums[days.length],
  }));
}

/** Returns the count of `mantraId` on `firstDay` and after. */
export function getCountSince(totals: Totals, mantraId: string, firstDay: DayKey): number {
  const { days, sums } = getCumulativeCounts(totals, mantraId);
  return sums[days.length] - sums[sortedIndex(days, firstDay)];
}

/** Returns the day on which the count of `mantraId` since `firstDay` reached a positive `count`. */
export function findDayReachingCount(
  totals: Totals,
  mantraId: string,
  firstDay: DayKey,
  count: number,
): DayKey | undefined {
  const { days, sums } = getCumulativeCounts(totals, mantraId);
  return days[sortedIndex(sums, sums[sortedIndex(days, firstDay)] + count) - 1];
}
