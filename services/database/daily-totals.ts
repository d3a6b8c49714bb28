import { toMonthKey, type DayKey, type MonthKey } from "@/services/dates";
import { sumValues } from "@/services/numbers";

import type { DailyTotal, MonthTotals, Session } from "./schemas";

export type Totals = Record<MonthKey, MonthTotals>;

/** A signed change to one mantra's count on one day. */
export interface CountDelta {
  day: DayKey;
  mantraId: string;
  amount: number;
}

/** Returns every practised day, ascending. */
export function listDailyTotals(totals: Totals): DailyTotal[] {
  return Object.keys(totals)
    .sort()
    .flatMap((month) => totals[month].dailyTotals);
}

/** Returns the count on `day`, of one mantra or of all. */
export function getDayCount(totals: Totals, day: DayKey, mantraId?: string): number {
  const total = totals[toMonthKey(day)]?.dailyTotals.find(({ date }) => date === day);
  if (!total) return 0;
  return mantraId === undefined ? total.count : (total.mantraCounts[mantraId] ?? 0);
}

export function listSessionDeltas({ mantraId, dayCounts }: Session): CountDelta[] {
  return Object.entries(dayCounts).map(([day, amount]) => ({ day, mantraId, amount }));
}

/** Returns the earliest day of `session`, under which it is stored and listed. */
export function getSessionDay({ dayCounts }: Pick<Session, "dayCounts">): DayKey {
  return Object.keys(dayCounts).sort()[0];
}

function addToMonth(month: MonthTotals, { day, mantraId, amount }: CountDelta): MonthTotals {
  const mantraCounts = { ...month.dailyTotals.find(({ date }) => date === day)?.mantraCounts };
  mantraCounts[mantraId] = (mantraCounts[mantraId] ?? 0) + amount;
  if (mantraCounts[mantraId] <= 0) delete mantraCounts[mantraId];

  const count = sumValues(Object.values(mantraCounts));
  const dailyTotals = month.dailyTotals.filter(({ date }) => date !== day);
  if (count > 0) dailyTotals.push({ date: day, count, mantraCounts });
  return { ...month, dailyTotals: dailyTotals.sort((a, b) => (a.date < b.date ? -1 : 1)) };
}

/** Returns the months of `totals` that `deltas` change, with the changes applied. */
export function applyDeltas(totals: Totals, deltas: CountDelta[]): Totals {
  const changedMonths: Totals = {};
  for (const delta of deltas) {
    const month = toMonthKey(delta.day);
    const current = changedMonths[month] ?? totals[month] ?? { dailyTotals: [], lastSequence: 0 };
    changedMonths[month] = addToMonth(current, delta);
  }
  return changedMonths;
}
