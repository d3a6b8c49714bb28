import type { CountDelta, DailyTotal, Vow } from "@/services/database";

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

/** Returns `vow` with the milestones and the status, active or completed, that `dailyTotals` give. */
export function reconcileVow(vow: Vow, dailyTotals: DailyTotal[]): Vow {
  const remainingPercents = MILESTONE_PERCENTS.filter(
    (percent) => getMilestoneCount(vow.target, percent) > vow.alreadyCounted,
  );
  const milestones: Vow["milestones"] = [];
  let progress = vow.alreadyCounted;

  for (const { date, mantraCounts } of dailyTotals) {
    if (date < vow.startDate) continue;
    progress += mantraCounts[vow.mantraId] ?? 0;
    while (
      remainingPercents.length > 0 &&
      progress >= getMilestoneCount(vow.target, remainingPercents[0])
    ) {
      milestones.push({ pct: remainingPercents[0], reachedOn: date });
      remainingPercents.shift();
    }
    if (progress >= vow.target) {
      return {
        ...vow,
        milestones,
        status: "completed",
        completedAt: date,
        closingCount: vow.target,
      };
    }
  }
  return { ...vow, milestones, status: "active", completedAt: null, closingCount: null };
}
