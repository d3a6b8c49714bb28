import type { Core } from "@/services/core";
import type { Data, RoutineRun, RoutineStep } from "@/services/database";
import { shiftDay, toDayKey, toMonthKey } from "@/services/dates";
import { listMonthSessions, listSessionMonths } from "@/services/history";
import { getMantraName } from "@/services/mantras";

/** A time zone change can move a run's start by up to two calendar days. */
const MAX_ZONE_SHIFT_DAYS = 2;

export interface StepDescription {
  title: string;
  /** Singular noun of what the step counts. */
  unit: string;
  /** False when a restored routine refers to a mantra or reading that is gone. */
  exists: boolean;
}

export function describeStep(
  data: Pick<Data, "mantras" | "readings">,
  { kind, refId }: Pick<RoutineStep, "kind" | "refId">,
): StepDescription {
  if (kind === "mantra") {
    return { title: getMantraName(data, refId), unit: "repetition", exists: refId in data.mantras };
  }
  const { title = "(deleted reading)", unit = "page" } = data.readings[refId] ?? {};
  return { title, unit, exists: refId in data.readings };
}

/** Returns what `run` has counted or read, by step index. */
export function getStepCounts(
  core: Pick<Core, "database" | "counting">,
  run: RoutineRun,
): Record<number, number> {
  const firstMonth = toMonthKey(shiftDay(toDayKey(new Date(run.startedAt)), -MAX_ZONE_SHIFT_DAYS));
  const sessions = listSessionMonths(core)
    .filter((month) => month >= firstMonth)
    .flatMap((month) => listMonthSessions(core, month));

  const counts: Record<number, number> = { ...run.readingCounts };
  for (const { routineRunId, routineStepIndex, count } of sessions) {
    if (routineRunId !== run.id || routineStepIndex === undefined) continue;
    counts[routineStepIndex] = (counts[routineStepIndex] ?? 0) + count;
  }
  return counts;
}
