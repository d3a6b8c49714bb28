import { getDayCount, listLifetimeCounts, type Data, type Totals } from "@/services/database";
import { getWeekday, getWeekStart, shiftDay, type DayKey } from "@/services/dates";
import { getMantraName } from "@/services/mantras";
import { sumValues } from "@/services/numbers";

export const CONSISTENCY_DAYS = 30;
export const BEST_WEEKDAY_WEEKS = 12;

interface DayCount {
  day: DayKey;
  count: number;
}

interface WeekComparison {
  thisWeek: DayCount[];
  lastWeek: DayCount[];
  thisWeekTotal: number;
  lastWeekTotal: number;
  /** Last week's total up to the weekday of today. */
  lastWeekToDate: number;
  /** Null when last week is 0. */
  percentChange: number | null;
}

export function listDayCounts(totals: Totals, firstDay: DayKey, dayCount: number): DayCount[] {
  return Array.from({ length: dayCount }, (_, offset) => {
    const day = shiftDay(firstDay, offset);
    return { day, count: getDayCount(totals, day) };
  });
}

function sumCounts(days: DayCount[]): number {
  return sumValues(days.map(({ count }) => count));
}

function listRecentPractisedDays(totals: Totals, today: DayKey, dayCount: number): DayCount[] {
  return listDayCounts(totals, shiftDay(today, 1 - dayCount), dayCount).filter(
    ({ count }) => count > 0,
  );
}

export function compareWeeks(totals: Totals, today: DayKey, firstWeekday: number): WeekComparison {
  const weekStart = getWeekStart(today, firstWeekday);
  const thisWeek = listDayCounts(totals, weekStart, 7);
  const lastWeek = listDayCounts(totals, shiftDay(weekStart, -7), 7);
  const thisWeekTotal = sumCounts(thisWeek);
  const lastWeekTotal = sumCounts(lastWeek);
  return {
    thisWeek,
    lastWeek,
    thisWeekTotal,
    lastWeekTotal,
    lastWeekToDate: sumCounts(lastWeek.filter(({ day }) => day <= shiftDay(today, -7))),
    percentChange:
      lastWeekTotal === 0 ? null : ((thisWeekTotal - lastWeekTotal) * 100) / lastWeekTotal,
  };
}

export function countRecentPractisedDays(totals: Totals, today: DayKey): number {
  return listRecentPractisedDays(totals, today, CONSISTENCY_DAYS).length;
}

/** Returns the weekday practised most often in recent weeks; a tie goes to the larger total. */
export function findBestWeekday(
  totals: Totals,
  today: DayKey,
): { weekday: number; dayCount: number } | null {
  const practisedDays = listRecentPractisedDays(totals, today, BEST_WEEKDAY_WEEKS * 7);
  const [best] = [0, 1, 2, 3, 4, 5, 6]
    .map((weekday) => {
      const days = practisedDays.filter(({ day }) => getWeekday(day) === weekday);
      return { weekday, dayCount: days.length, total: sumCounts(days) };
    })
    .sort((a, b) => b.dayCount - a.dayCount || b.total - a.total);
  return best.dayCount > 0 ? best : null;
}

/** Returns lifetime counts, largest first. Deleted mantras share one entry, whose id is null. */
export function listLifetimeTotals(
  data: Data,
): { mantraId: string | null; name: string; count: number }[] {
  const counts = new Map<string | null, number>();
  for (const { mantraId, count } of listLifetimeCounts(data.totals)) {
    const key = mantraId in data.mantras ? mantraId : null;
    counts.set(key, (counts.get(key) ?? 0) + count);
  }
  return [...counts]
    .map(([mantraId, count]) => ({ mantraId, count, name: getMantraName(data, mantraId ?? "") }))
    .sort((a, b) => b.count - a.count);
}
