import type { DailyTotal, Session } from "@/services/database";
import { shiftDay, toDayKey, type DayKey } from "@/services/dates";
import { sumValues } from "@/services/numbers";

import type { Backup } from "./format";

type BackupSession = Backup["sessions"][number];

function hasDayCounts(session: BackupSession): session is Session {
  return session.dayCounts !== undefined;
}

/** Returns the days that `session` could have had in any time zone, most likely first. */
function listCandidateDays(session: BackupSession, preferEarliest: boolean): DayKey[] {
  const startDay = toDayKey(new Date(session.startedAt));
  const endDay = toDayKey(new Date(session.endedAt ?? session.startedAt));
  const days = [...new Set([startDay, endDay, shiftDay(startDay, -1), shiftDay(endDay, 1)])];
  return preferEarliest ? days.sort() : days;
}

/**
 * Gives each session that lacks `dayCounts` the days on which `dailyTotals` hold its counts, so
 * that a later correction changes the right day. The totals themselves are never changed.
 */
export function assignSessionDays(sessions: BackupSession[], dailyTotals: DailyTotal[]): Session[] {
  const assigned = sessions.filter(hasDayCounts);
  if (assigned.length === sessions.length) return assigned;

  const unclaimed = new Map(
    dailyTotals.map(({ date, mantraCounts }) => [date, { ...mantraCounts }]),
  );
  function claimCount(day: DayKey, mantraId: string, maxCount: number): number {
    const counts = unclaimed.get(day) ?? {};
    const count = Math.min(maxCount, counts[mantraId] ?? 0);
    if (count > 0) counts[mantraId] -= count;
    return count;
  }
  for (const { mantraId, dayCounts } of assigned) {
    for (const [day, count] of Object.entries(dayCounts)) claimCount(day, mantraId, count);
  }

  // When the sessions account for every count, matching both in date order is exact.
  const preferEarliest =
    sumValues(sessions.map(({ count }) => count)) ===
    sumValues(dailyTotals.map(({ count }) => count));
  const unassigned = sessions
    .filter((session) => session.dayCounts === undefined)
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));

  for (const session of unassigned) {
    const dayCounts: Session["dayCounts"] = {};
    let remainingCount = session.count;
    for (const day of listCandidateDays(session, preferEarliest)) {
      const count = claimCount(day, session.mantraId, remainingCount);
      if (count > 0) dayCounts[day] = count;
      remainingCount -= count;
    }
    if (remainingCount > 0) {
      const startDay = toDayKey(new Date(session.startedAt));
      dayCounts[startDay] = (dayCounts[startDay] ?? 0) + remainingCount;
    }
    assigned.push({ ...session, dayCounts });
  }
  return assigned;
}
