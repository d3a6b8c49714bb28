import {
  getCountSince,
  getDayCount,
  listSessionDeltas,
  type Session,
  type Totals,
  type Vow,
} from "@/services/database";
import { countDaysBetween, shiftDay, type DayKey } from "@/services/dates";
import { sumValues } from "@/services/numbers";

import { getMilestoneCount, isCountedByVow, MILESTONE_PERCENTS } from "./reconcile";

const MAX_PROJECTED_DAYS = 36_525;

export type Projection =
  | { kind: "date"; day: DayKey; dayCount: number }
  | { kind: "noPractice" }
  | { kind: "beyondCentury" };

export interface VowProgress {
  /** Counts since the start date, without `alreadyCounted`. */
  trackedCount: number;
  totalCount: number;
  remainingCount: number;
  /** Days since the start date, at least 1. */
  elapsedDays: number;
  dailyRate: number;
  finish: Projection;
}

export interface VowPlan {
  plannedDaily: number;
  remainingToday: number;
  /** Counts ahead of the plan; negative when behind. Today's share is not due until it ends. */
  surplusCount: number;
  finish: Projection;
}

export type VowMilestone = { percent: number; count: number } & (
  | { status: "beforeTracking" }
  | { status: "reached"; day: DayKey | null }
  | { status: "pending"; projection: Projection }
);

export function getTrackedCount(vow: Vow, totals: Totals): number {
  if (vow.closingCount !== null) return Math.max(0, vow.closingCount - vow.alreadyCounted);
  return getCountSince(totals, vow.mantraId, vow.startDate);
}

/** Returns the share of `sessions` that belongs to `vow`. */
export function getSessionsVowCount(vow: Vow, sessions: Session[]): number {
  const deltas = sessions.flatMap(listSessionDeltas).filter((delta) => isCountedByVow(vow, delta));
  return sumValues(deltas.map(({ amount }) => amount));
}

function projectDay(today: DayKey, dayCount: number): Projection {
  if (dayCount > MAX_PROJECTED_DAYS) return { kind: "beyondCentury" };
  return { kind: "date", day: shiftDay(today, dayCount), dayCount };
}

function projectAtRate(
  remainingCount: number,
  { trackedCount, elapsedDays }: Pick<VowProgress, "trackedCount" | "elapsedDays">,
  today: DayKey,
): Projection {
  if (trackedCount === 0) return { kind: "noPractice" };
  // One division: dividing by the rounded rate can push an exact result up by a day.
  return projectDay(today, Math.ceil((remainingCount * elapsedDays) / trackedCount));
}

export function getVowProgress(vow: Vow, totals: Totals, today: DayKey): VowProgress {
  const trackedCount = getTrackedCount(vow, totals);
  const totalCount = vow.alreadyCounted + trackedCount;
  const remainingCount = Math.max(0, vow.target - totalCount);
  const lastDay = vow.completedAt ?? vow.abandonedAt ?? today;
  const elapsedDays = Math.max(1, countDaysBetween(vow.startDate, lastDay));
  return {
    trackedCount,
    totalCount,
    remainingCount,
    elapsedDays,
    dailyRate: trackedCount / elapsedDays,
    finish: projectAtRate(remainingCount, { trackedCount, elapsedDays }, today),
  };
}

/** Returns null unless `vow` is active and has a planned daily count. */
export function getVowPlan(
  vow: Vow,
  progress: VowProgress,
  totals: Totals,
  today: DayKey,
): VowPlan | null {
  const { plannedDaily } = vow;
  if (plannedDaily === null || vow.status !== "active") return null;

  const pastDays = countDaysBetween(vow.startDate, today);
  const plannedDays = Math.ceil((vow.target - vow.alreadyCounted) / plannedDaily);
  const finish = projectDay(today, plannedDays - 1 - pastDays);
  if (pastDays < 0) return { plannedDaily, remainingToday: 0, surplusCount: 0, finish };

  const todayShare = Math.min(plannedDaily, getDayCount(totals, today, vow.mantraId));
  return {
    plannedDaily,
    remainingToday: Math.min(plannedDaily - todayShare, progress.remainingCount),
    surplusCount: progress.trackedCount - todayShare - plannedDaily * pastDays,
    finish,
  };
}

export function listVowMilestones(vow: Vow, progress: VowProgress, today: DayKey): VowMilestone[] {
  return MILESTONE_PERCENTS.map((percent): VowMilestone => {
    const count = getMilestoneCount(vow.target, percent);
    if (count <= vow.alreadyCounted) return { percent, count, status: "beforeTracking" };
    if (count <= progress.totalCount) {
      const day = vow.milestones.find(({ pct }) => pct === percent)?.reachedOn ?? null;
      return { percent, count, status: "reached", day };
    }
    const projection = projectAtRate(count - progress.totalCount, progress, today);
    return { percent, count, status: "pending", projection };
  });
}
