import type { DailyTotal } from "@/services/database";
import type { DayKey } from "@/services/dates";
import { sumValues } from "@/services/numbers";

/** The figures that the restore confirmation compares. */
export interface PracticeSummary {
  repetitionCount: number;
  dayCount: number;
  lastDay: DayKey | undefined;
  mantraCount: number;
  vowCount: number;
}

export function summarizePractice(data: {
  dailyTotals: DailyTotal[];
  mantras: object;
  vows: object;
}): PracticeSummary {
  const days = data.dailyTotals.filter(({ count }) => count > 0);
  return {
    repetitionCount: sumValues(days.map(({ count }) => count)),
    dayCount: days.length,
    lastDay: days
      .map(({ date }) => date)
      .sort()
      .at(-1),
    mantraCount: Object.keys(data.mantras).length,
    vowCount: Object.keys(data.vows).length,
  };
}
