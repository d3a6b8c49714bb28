import {
  getSessionDay,
  type Changes,
  type DailyTotal,
  type Session,
  type Totals,
  type Vow,
} from "@/services/database";
import { toDayKey, toMonthKey, type DayKey, type MonthKey } from "@/services/dates";
import { groupRunsByMonth } from "@/services/routines";
import { findNewBadges } from "@/services/streaks";
import { reconcileVow, toAbandonedVow } from "@/services/vows";

import type { Backup } from "./format";
import { assignSessionDays } from "./session-days";

function groupTotalsByMonth(dailyTotals: DailyTotal[]): Totals {
  const totals: Totals = {};
  const practisedDays = dailyTotals
    .filter(({ count }) => count > 0)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  for (const total of practisedDays) {
    (totals[toMonthKey(total.date)] ??= { dailyTotals: [], lastSequence: 0 }).dailyTotals.push(
      total,
    );
  }
  return totals;
}

function groupSessionsByMonth({ sessions, dailyTotals }: Backup): Record<MonthKey, Session[]> {
  const months: Record<MonthKey, Session[]> = {};
  const countedSessions = sessions.filter(({ count }) => count > 0);
  for (const session of assignSessionDays(countedSessions, dailyTotals)) {
    (months[toMonthKey(getSessionDay(session))] ??= []).push(session);
  }
  return months;
}

/** Fills in what a backup without the optional vow fields leaves out. */
function normalizeVow(vow: Vow, totals: Totals, exportDay: DayKey): Vow {
  switch (vow.status) {
    case "active":
      return reconcileVow({ ...vow, abandonedAt: null }, totals);
    case "completed":
      return {
        ...vow,
        completedAt: vow.completedAt ?? exportDay,
        closingCount: vow.closingCount ?? vow.target,
      };
    case "abandoned":
      return toAbandonedVow(vow, totals, vow.abandonedAt ?? exportDay);
  }
}

/** Returns `backup` as small batches of writes for a staged generation. */
export function toChangeBatches(backup: Backup): Changes[] {
  const totals = groupTotalsByMonth(backup.dailyTotals);
  const badges = Object.fromEntries(backup.badges.map((badge) => [badge.days, badge]));
  const exportDay = toDayKey(new Date(backup.exportedAt));
  const unfinishedRuns = backup.routineRuns.filter(({ done }) => !done);
  const archivedRuns = groupRunsByMonth(backup.routineRuns.filter(({ done }) => done));
  return [
    { settings: backup.settings, badges: { ...badges, ...findNewBadges(totals, badges) } },
    ...backup.mantras.map((mantra) => ({ mantras: { [mantra.id]: mantra } })),
    ...backup.vows.map((vow) => ({ vows: { [vow.id]: normalizeVow(vow, totals, exportDay) } })),
    ...backup.routines.map((routine) => ({ routines: { [routine.id]: routine } })),
    ...unfinishedRuns.map((run) => ({ routineRuns: { [run.id]: run } })),
    ...Object.entries(archivedRuns).map(([month, runs]) => ({ archivedRuns: { [month]: runs } })),
    ...backup.readings.map((reading) => ({ readings: { [reading.id]: reading } })),
    ...Object.entries(totals).map(([month, monthTotals]) => ({ totals: { [month]: monthTotals } })),
    ...Object.entries(groupSessionsByMonth(backup)).map(([month, sessions]) => ({
      sessions: { [month]: sessions },
    })),
  ];
}
