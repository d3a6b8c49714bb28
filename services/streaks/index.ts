import { listDailyTotals, type Badge, type Totals } from "@/services/database";
import { toDayNumber, type DayKey } from "@/services/dates";

interface StreakMilestone {
  days: number;
  name: string;
}

export const STREAK_MILESTONES: StreakMilestone[] = [
  { days: 40, name: "Mandala" },
  { days: 90, name: "Tapasya" },
  { days: 120, name: "Chaturmasya" },
  { days: 365, name: "Samvatsara" },
  { days: 1000, name: "Sahasra Dina" },
];

/** Returns each practised day with the length of the streak that ends on it, ascending. */
function listStreakDays(totals: Totals): { day: DayKey; length: number }[] {
  let previousDayNumber = NaN;
  let length = 0;
  return listDailyTotals(totals).map(({ date }) => {
    const dayNumber = toDayNumber(date);
    length = dayNumber === previousDayNumber + 1 ? length + 1 : 1;
    previousDayNumber = dayNumber;
    return { day: date, length };
  });
}

/** Returns the streak that ends today, or yesterday if today has no practice yet. */
export function getCurrentStreak(totals: Totals, today: DayKey): number {
  // After a flight west, the newest practised day can be later than `today`.
  const latest = listStreakDays(totals).findLast(({ day }) => day <= today);
  if (!latest || toDayNumber(today) - toDayNumber(latest.day) > 1) return 0;
  return latest.length;
}

export function getNextMilestone(streak: number): StreakMilestone | undefined {
  return STREAK_MILESTONES.find(({ days }) => days > streak);
}

/** Returns the badges that `totals` earn and `badges` lacks, dated by the first streak to reach each. */
export function findNewBadges(
  totals: Totals,
  badges: Record<string, Badge>,
): Record<string, Badge> {
  const missing = STREAK_MILESTONES.filter(({ days }) => !(days in badges));
  if (missing.length === 0) return {};
  const streakDays = listStreakDays(totals);
  const newBadges: Record<string, Badge> = {};
  for (const { days } of missing) {
    const reached = streakDays.find(({ length }) => length === days);
    if (reached) newBadges[days] = { days, awardedOn: reached.day };
  }
  return newBadges;
}
