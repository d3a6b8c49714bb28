import { findDayReachingCount, type CountDelta, type Totals, type Vow } from "@/services/database";

export const MILESTONE_PERCENTS = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

export function getMilestoneCount(target: number, percent: number): number {
  return Math.ceil((target * percent) / 100);
}

/** Returns whether the counts of `mantraId` on `day` belong to `vow`. */
export function isCountedByVow(vow: Vow, { mantraId, day }: Omit<CountDelta, "amount">): boolean {
  const closingDay = vow.completedAt ?? vow.abandonedAt;
  return (
    mantraId === vow.mantraId && day >= vow.startDate && (closingDay === null || day <= closingDay)
  );
}

/** Returns `vow` with the milestones and the status, active or completed, that `totals` give. */
export function reconcileVow(vow: Vow, totals: Totals): Vow {
  const milestones: Vow["milestones"] = [];
  for (const pct of MILESTONE_PERCENTS) {
    const trackedCount = getMilestoneCount(vow.target, pct) - vow.alreadyCounted;
    if (trackedCount <= 0) continue;
    const reachedOn = findDayReachingCount(totals, vow.mantraId, vow.startDate, trackedCount);
    if (reachedOn !== undefined) milestones.push({ pct, reachedOn });
  }

  const completedAt = milestones.find(({ pct }) => pct === 100)?.reachedOn;
  return completedAt === undefined
    ? { ...vow, milestones, status: "active", completedAt: null, closingCount: null }
    : { ...vow, milestones, status: "completed", completedAt, closingCount: vow.target };
}
