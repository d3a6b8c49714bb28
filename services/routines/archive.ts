import type { Changes, Database, RoutineRun } from "@/services/database";
import { toMonthKey, type MonthKey } from "@/services/dates";

export function groupRunsByMonth(runs: RoutineRun[]): Record<MonthKey, RoutineRun[]> {
  const runsByMonth: Record<MonthKey, RoutineRun[]> = {};
  for (const run of runs) (runsByMonth[toMonthKey(run.startedAt)] ??= []).push(run);
  return runsByMonth;
}

/** Returns the changes that move finished runs out of the table that every launch reads. */
export function archiveFinishedRuns(database: Database): Changes {
  const finishedRuns = Object.values(database.store.getState().routineRuns).filter(
    ({ done }) => done,
  );
  const archivedRuns = groupRunsByMonth(finishedRuns);
  for (const [month, runs] of Object.entries(archivedRuns)) {
    runs.unshift(...database.listArchivedRuns(month));
  }
  return {
    archivedRuns,
    routineRuns: Object.fromEntries(finishedRuns.map(({ id }) => [id, null])),
  };
}
