import type { Core } from "@/services/core";
import { getSessionDay, type Session } from "@/services/database";
import { toMonthKey, type DayKey, type MonthKey } from "@/services/dates";

type SessionSource = Pick<Core, "database" | "counting">;

export interface HistoryDay {
  day: DayKey;
  /** Sessions that began on `day`, newest first. */
  sessions: Session[];
}

/** Returns the months that hold sessions in history or in the journal, ascending. */
export function listSessionMonths({ database, counting }: SessionSource): MonthKey[] {
  const journalMonths = counting.store
    .getState()
    .journalSessions.map(getSessionDay)
    .map(toMonthKey);
  return [...new Set([...database.store.getState().sessionMonths, ...journalMonths])].sort();
}

/** Returns the sessions of `month` from history and the journal. */
export function listMonthSessions(
  { database, counting }: SessionSource,
  month: MonthKey,
): Session[] {
  const { journalSessions } = counting.store.getState();
  return [
    ...database.getSessions(month),
    ...journalSessions.filter((session) => toMonthKey(getSessionDay(session)) === month),
  ];
}

/** Returns the newest days, reading whole months until there are `minDayCount` of them. */
export function listHistoryDays(source: SessionSource, minDayCount: number): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const month of listSessionMonths(source).reverse()) {
    if (days.length >= minDayCount) break;
    const sessionsByDay: Record<DayKey, Session[]> = {};
    for (const session of listMonthSessions(source, month)) {
      (sessionsByDay[getSessionDay(session)] ??= []).push(session);
    }
    for (const day of Object.keys(sessionsByDay).sort().reverse()) {
      const sessions = sessionsByDay[day].sort(
        (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
      );
      days.push({ day, sessions });
    }
  }
  return days;
}

export function findSession(
  source: SessionSource,
  month: MonthKey,
  sessionId: string,
): Session | undefined {
  if (!listSessionMonths(source).includes(month)) return undefined;
  return listMonthSessions(source, month).find(({ id }) => id === sessionId);
}
