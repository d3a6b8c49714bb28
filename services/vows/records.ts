import type { Core } from "@/services/core";
import type { Data, Totals, Vow } from "@/services/database";
import type { DayKey } from "@/services/dates";

import type { VowDraft } from "./form";
import { getTrackedCount } from "./progress";
import { reconcileVow } from "./reconcile";

/** Returns the vows, newest start date first. */
export function listVows({ vows }: Pick<Data, "vows">): Vow[] {
  return Object.values(vows).sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? 1 : -1));
}

/** Returns the active vows of one mantra, or of all. */
export function listActiveVows(data: Pick<Data, "vows">, mantraId?: string): Vow[] {
  return listVows(data).filter(
    (vow) => vow.status === "active" && (mantraId === undefined || vow.mantraId === mantraId),
  );
}

export function createVow({ database, device }: Core, draft: VowDraft): string {
  const id = device.system.createId();
  const vow: Vow = {
    ...draft,
    id,
    status: "active",
    milestones: [],
    completedAt: null,
    abandonedAt: null,
    closingCount: null,
  };
  database.commit({ vows: { [id]: reconcileVow(vow, database.store.getState().totals) } });
  return id;
}

export function toAbandonedVow(vow: Vow, totals: Totals, today: DayKey): Vow {
  const closingCount = vow.alreadyCounted + getTrackedCount(vow, totals);
  return { ...vow, status: "abandoned", abandonedAt: today, closingCount };
}

export function abandonVow({ database, counting, environment }: Core, vowId: string): void {
  counting.closeSessions();
  const { vows, totals } = database.store.getState();
  database.commit({
    vows: { [vowId]: toAbandonedVow(vows[vowId], totals, environment.refreshToday()) },
  });
}

export function deleteVow({ database }: Core, vowId: string): void {
  database.commit({ vows: { [vowId]: null } });
}
