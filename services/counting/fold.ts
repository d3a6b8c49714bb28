import { memoizeOne } from "memoize-one";

import {
  applyChanges,
  applyDeltas,
  getSessionDay,
  indexById,
  listSessionDeltas,
  type Changes,
  type CountDelta,
  type Data,
  type Database,
  type Session,
  type Totals,
} from "@/services/database";
import { toMonthKey, type MonthKey } from "@/services/dates";
import { findNewBadges } from "@/services/streaks";
import { isCountedByVow, reconcileVow } from "@/services/vows";

/** Returns the totals, vows and badges that change when `deltas` are applied to `data`. */
export function deriveChanges(data: Data, deltas: CountDelta[]): Changes & { totals: Totals } {
  const changedTotals = applyDeltas(data.totals, deltas);
  const allTotals = { ...data.totals, ...changedTotals };
  const affectedVows = Object.values(data.vows).filter(
    (vow) => vow.status !== "abandoned" && deltas.some((delta) => isCountedByVow(vow, delta)),
  );
  return {
    totals: changedTotals,
    vows: indexById(affectedVows.map((vow) => reconcileVow(vow, allTotals))),
    badges: findNewBadges(allTotals, data.badges),
  };
}

/** Returns `data` as it will be once `journalSessions` are folded in. Writes nothing. */
export const mergeJournal = memoizeOne((data: Data, journalSessions: Session[]): Data => {
  if (journalSessions.length === 0) return data;
  return applyChanges(data, deriveChanges(data, journalSessions.flatMap(listSessionDeltas)));
});

/** Adds journal `sessions` to history in one transaction. Throws StorageWriteError. */
export function foldSessions(database: Database, sessions: Session[], lastSequence: number): void {
  const changes = deriveChanges(database.store.getState(), sessions.flatMap(listSessionDeltas));
  for (const monthTotals of Object.values(changes.totals)) monthTotals.lastSequence = lastSequence;

  const sessionsByMonth: Record<MonthKey, Session[]> = {};
  for (const session of sessions) {
    const month = toMonthKey(getSessionDay(session));
    sessionsByMonth[month] = [...(sessionsByMonth[month] ?? database.getSessions(month)), session];
  }
  database.commit({ ...changes, sessions: sessionsByMonth });
}
