import { listDailyTotals, type Totals } from "@/services/database";
import { countDaysBetween, getWeekStart, type DayKey } from "@/services/dates";

const HEAT_LEVEL_COUNT = 4;

/** One exceptional day, such as a diary total, must not make every other day look empty. */
const FULL_HEAT_PERCENTILE = 0.9;

export interface HeatMapScale {
  currentWeekStart: DayKey;
  /** Weeks from the first practised day to today. */
  weekCount: number;
  /** The count at which a day reaches the highest level. */
  fullHeatCount: number;
}

export function getHeatMapScale(totals: Totals, today: DayKey, firstWeekday: number): HeatMapScale {
  const dailyTotals = listDailyTotals(totals);
  const currentWeekStart = getWeekStart(today, firstWeekday);
  const firstWeekStart = getWeekStart(dailyTotals.at(0)?.date ?? today, firstWeekday);
  const counts = Float64Array.from(dailyTotals, ({ count }) => count).sort();
  return {
    currentWeekStart,
    weekCount: Math.max(0, countDaysBetween(firstWeekStart, currentWeekStart) / 7) + 1,
    fullHeatCount: counts[Math.floor((counts.length - 1) * FULL_HEAT_PERCENTILE)] ?? 1,
  };
}

/** Returns 0 for no practice, up to HEAT_LEVEL_COUNT. */
export function getHeatLevel(count: number, { fullHeatCount }: HeatMapScale): number {
  return Math.min(HEAT_LEVEL_COUNT, Math.ceil((count / fullHeatCount) * HEAT_LEVEL_COUNT));
}
