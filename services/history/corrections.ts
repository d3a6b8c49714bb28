import type { Core } from "@/services/core";
import { deriveChanges } from "@/services/counting";
import { getSessionDay, type Session } from "@/services/database";
import { toMonthKey } from "@/services/dates";

/** Spreads `count` over the session's days. The last day takes an increase and is reduced first. */
function resplitCount(dayCounts: Session["dayCounts"], count: number): Session["dayCounts"] {
  const days = Object.keys(dayCounts).sort();
  const split: Session["dayCounts"] = {};
  let remainingCount = count;
  for (const day of days) {
    const dayCount =
      day === days.at(-1) ? remainingCount : Math.min(dayCounts[day], remainingCount);
    if (dayCount > 0) split[day] = dayCount;
    remainingCount -= dayCount;
  }
  return split;
}

/** Sets the count of `session`; 0 deletes it. Totals, vows and badges follow in the same transaction. */
export function correctSession(
  { database, counting }: Core,
  session: Session,
  count: number,
): void {
  counting.closeSessions();
  const month = toMonthKey(getSessionDay(session));
  const monthSessions = database.getSessions(month);
  // A widget tap may have extended the session since the caller read it.
  const stored = monthSessions.find(({ id }) => id === session.id);
  if (!stored) throw new Error(`Session ${session.id} is not in month ${month}`);

  const dayCounts = resplitCount(stored.dayCounts, count);
  const deltas = Object.entries(stored.dayCounts).map(([day, previousCount]) => ({
    day,
    mantraId: stored.mantraId,
    amount: (dayCounts[day] ?? 0) - previousCount,
  }));
  const sessions = monthSessions.filter((other) => other !== stored);
  if (count > 0) sessions.push({ ...stored, count, dayCounts });
  database.commit({
    ...deriveChanges(database.store.getState(), deltas),
    sessions: { [month]: sessions },
  });
}
